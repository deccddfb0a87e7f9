import type { Schemas } from '../../../src/services/api';
import { RouteError, type RouteRequest, type Routes } from '../routing';

export const EMAIL_CODE = '123456';

interface SignInBody {
  code?: string;
  ageConfirmed: boolean;
}

export const createAccountRoutes = (createSession: () => Schemas['Session']): Routes => {
  const signIn = ({ body }: RouteRequest<SignInBody>) => {
    if (body.code !== undefined && body.code !== EMAIL_CODE) {
      throw new RouteError('email_code_invalid');
    }
    if (!body.ageConfirmed) {
      throw new RouteError('age_not_confirmed');
    }
    return createSession();
  };
  return {
    'POST /auth/email/request': () => undefined,
    'POST /auth/email/verify': signIn,
    'POST /auth/google': signIn,
    'DELETE /account': () => undefined,
    'DELETE /auth/session': () => undefined,
  };
};
