// The entry of the treatment screens' download.
export { AnnotateScreen } from './annotate-screen';
export { CameraScreen } from './camera-screen';
export { CompareScreen } from './compare-screen';
export { TreatmentNotesScreen } from './treatment-notes-screen';
