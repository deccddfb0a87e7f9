export { JsonStorage } from './JsonStorage';
export {
  clearUserStorage,
  openUserStorage,
  type OpenDatabase,
  type UserStorage,
} from './userStorage';
