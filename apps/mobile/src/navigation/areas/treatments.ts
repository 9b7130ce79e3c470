import type { ScreenTable } from '../screen-table';

export type TreatmentParams = {
  TreatmentNotes: { appointmentId: string };
  Camera: { appointmentId: string; phase: 'before' | 'after' };
  Annotate: { appointmentId: string; photoId: string };
  Compare: { appointmentId: string };
};

export const treatmentScreens: ScreenTable<TreatmentParams> = {
  TreatmentNotes: {
    title: 'Treatment notes',
    path: 'treatments/:appointmentId',
  },
  Camera: {
    title: 'Camera',
    path: 'treatments/:appointmentId/camera/:phase',
  },
  Annotate: {
    title: 'Annotate',
    path: 'treatments/:appointmentId/photos/:photoId',
  },
  Compare: {
    title: 'Compare',
    path: 'treatments/:appointmentId/compare',
  },
};
