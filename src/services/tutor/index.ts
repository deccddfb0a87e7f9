export { NEW_CONVERSATION, TutorService, type Conversation } from './TutorService';
