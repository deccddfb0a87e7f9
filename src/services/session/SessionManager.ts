import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { createApiClient, readData, type ApiClient, type ApiError, type Schemas } from '../api';
import type { DeviceAdapters } from '../device';
import { clearUserStorage, JsonStorage, openUserStorage, type OpenDatabase } from '../storage';
import { startUserServices, type UserServices } from '../userServices';

const SESSION_KEY = 'session';
const AGE_CONFIRMED_KEY = 'ageConfirmed';

interface SessionManagerOptions {
  apiUrl: string;
  device: DeviceAdapters;
  openDatabase: OpenDatabase;
  queryClient: QueryClient;
}

export interface SessionState {
  status: 'loading' | 'signedOut' | 'signedIn';
  isAgeConfirmed: boolean;
  user?: Schemas['User'];
  userServices?: UserServices;
  /** Why the server ended the last session. */
  endReason?: 'unauthorized' | 'account_deleted';
}

/** Signs in and out, and starts and stops the signed-in user's services. */
export class SessionManager {
  readonly state = createStore<SessionState>(() => ({ status: 'loading', isAgeConfirmed: false }));
  private readonly options: SessionManagerOptions;
  private readonly api: ApiClient;
  private readonly storage: JsonStorage;
  private previousSessionEnd: Promise<unknown> = Promise.resolve();

  constructor(options: SessionManagerOptions) {
    this.options = options;
    this.api = createApiClient({ apiUrl: options.apiUrl, headers: {} });
    this.storage = new JsonStorage(options.openDatabase('dogear-session'), 'device');
  }

  /** Reopens the stored session, without the network. */
  async restoreSession(): Promise<void> {
    const [session, isAgeConfirmed = false] = await Promise.all([
      this.storage.readValue<Schemas['Session']>(SESSION_KEY),
      this.storage.readValue<boolean>(AGE_CONFIRMED_KEY),
    ]);
    this.state.setState({ isAgeConfirmed });
    try {
      if (session) {
        await this.openSession(session);
      }
    } finally {
      this.state.setState(({ status }) => ({
        status: status === 'loading' ? 'signedOut' : status,
      }));
    }
  }

  async confirmAge(): Promise<void> {
    this.state.setState({ isAgeConfirmed: true });
    await this.storage.writeValue(AGE_CONFIRMED_KEY, true);
  }

  async requestEmailCode(email: string): Promise<void> {
    await this.api.POST('/auth/email/request', { body: { email } });
  }

  async signInWithEmailCode(email: string, code: string): Promise<void> {
    const body = { email, code, ageConfirmed: this.state.getState().isAgeConfirmed };
    await this.startSession(await readData(this.api.POST('/auth/email/verify', { body })));
  }

  /** Leaves the learner signed out when they cancel in the browser. */
  async signInWithGoogle(): Promise<void> {
    const idToken = await this.options.device.oauth.requestGoogleIdToken();
    if (idToken !== null) {
      const body = { idToken, ageConfirmed: this.state.getState().isAgeConfirmed };
      await this.startSession(await readData(this.api.POST('/auth/google', { body })));
    }
  }

  async startSession(session: Schemas['Session']): Promise<void> {
    await this.previousSessionEnd;
    await this.storage.writeValue(SESSION_KEY, session);
    await this.openSession(session);
  }

  /** Clears the device, unsent changes included. Works offline. */
  async signOut(): Promise<void> {
    const { userServices } = this.state.getState();
    if (userServices) {
      const sessionEnd = this.endSession(undefined);
      // Offline, the session cannot be revoked; its only token is deleted with the rest.
      void Promise.allSettled([userServices.api.DELETE('/auth/session')]);
      await sessionEnd;
    }
  }

  /** Deletes the account on the server, then clears the device. */
  async deleteAccount(): Promise<void> {
    await this.state.getState().userServices?.api.DELETE('/account');
    await this.endSession(undefined);
  }

  /** Deletes every record and file, on the server and on the device, and stays signed in. */
  async deleteAllData(): Promise<void> {
    const { userServices } = this.state.getState();
    if (!userServices) {
      return;
    }
    // A create that is still on its way would otherwise arrive after the deletion.
    await userServices.sync.waitForOutbox();
    await userServices.api.DELETE('/account/data');
    this.state.setState({ status: 'loading', userServices: undefined });
    try {
      await userServices.stop();
      await this.clearDevice(userServices);
    } finally {
      await this.openSession(userServices.session);
    }
  }

  private async openSession(session: Schemas['Session']): Promise<void> {
    const { apiUrl, device, openDatabase } = this.options;
    const storage = openUserStorage(openDatabase, session.user.id);
    const onResponseError = ({ code }: ApiError) => {
      const isCurrentSession = this.state.getState().userServices?.storage === storage;
      if (isCurrentSession && (code === 'unauthorized' || code === 'account_deleted')) {
        void this.endSession(code);
      }
    };
    const userServices = await startUserServices({
      apiUrl,
      device,
      session,
      storage,
      onResponseError,
    });
    const { user } = session;
    this.state.setState({ status: 'signedIn', user, userServices, endReason: undefined });
  }

  private endSession(endReason: SessionState['endReason']): Promise<void> {
    const { userServices } = this.state.getState();
    this.state.setState({
      status: 'signedOut',
      user: undefined,
      userServices: undefined,
      endReason,
    });
    const sessionEnd = userServices
      ? this.closeUserServices(userServices, endReason === 'unauthorized')
      : Promise.resolve();
    this.previousSessionEnd = Promise.allSettled([sessionEnd]);
    return sessionEnd;
  }

  /** An expired session keeps the user's data, so their unsent changes go after the next sign-in. */
  private async closeUserServices(services: UserServices, shouldKeepData: boolean): Promise<void> {
    await services.stop();
    await this.storage.writeValue(SESSION_KEY, undefined);
    if (shouldKeepData) {
      this.options.queryClient.clear();
    } else {
      await this.clearDevice(services);
    }
  }

  private async clearDevice({ storage, user }: UserServices): Promise<void> {
    const { device, queryClient } = this.options;
    queryClient.clear();
    await Promise.all([
      clearUserStorage(storage),
      device.files.removeUserFiles(user.id),
      device.media.clearMedia(),
    ]);
  }
}
