import { useStore } from 'zustand';
import { useAppServices } from '../services/appServices';

export const useSession = () => useStore(useAppServices().session.state);
