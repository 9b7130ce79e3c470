// The entry of the treatment screens' download. The editor's code runs with it, ahead of any tap.
import '@/components/treatments/note-editor';

export { AnnotateScreen } from './annotate-screen';
export { CameraScreen } from './camera-screen';
export { CompareScreen } from './compare-screen';
export { TreatmentNotesScreen } from './treatment-notes-screen';
