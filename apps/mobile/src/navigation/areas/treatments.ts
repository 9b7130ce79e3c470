import type { Phase } from '@salon/core/contract/treatments';
import { lazyScreen } from '../lazy-screen';
import type { ScreenTable } from '../screen-table';

export type TreatmentParams = {
  TreatmentNotes: { appointmentId: string };
  Camera: { appointmentId: string; phase: Phase };
  Annotate: { appointmentId: string; photoId: string; show?: 'original' };
  Compare: { appointmentId: string };
};

/** One download for the four, so that the parts they share stay out of the first load. */
const load = (): Promise<typeof import('@/screens/treatments/screens')> =>
  import('@/screens/treatments/screens');

export const treatmentScreens: ScreenTable<TreatmentParams> = {
  TreatmentNotes: {
    title: 'Treatment notes',
    path: 'treatments/:appointmentId',
    component: lazyScreen(async () => (await load()).TreatmentNotesScreen),
  },
  Camera: {
    title: 'Camera',
    path: 'treatments/:appointmentId/camera/:phase',
    permission: 'writeTreatments',
    component: lazyScreen(async () => (await load()).CameraScreen),
  },
  Annotate: {
    title: 'Annotate',
    path: 'treatments/:appointmentId/photos/:photoId',
    component: lazyScreen(async () => (await load()).AnnotateScreen),
  },
  Compare: {
    title: 'Compare',
    path: 'treatments/:appointmentId/compare',
    component: lazyScreen(async () => (await load()).CompareScreen),
  },
};
