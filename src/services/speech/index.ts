export { RecordingQueue, type Recording } from './RecordingQueue';
