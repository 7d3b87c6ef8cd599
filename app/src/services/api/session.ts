import { i18n, type Account, type SignedIn, type Tokens, type Verification } from '@vanclerk/core';
import { createStore } from 'zustand/vanilla';
import type { DeviceStorage } from '../device/storage';
import { ApiError, hasStatus, isVerdict } from './errors';
import type { ApiRequest, Send } from './http';

/** A signed-in person, and the business that they last had open. */
export type Identity = SignedIn & { businessId?: string };

const signedOut = () =>
  new ApiError(401, { code: 'unauthorized', message: i18n.t('errors.signedOut') });

export const membershipOf = ({ memberships, businessId }: Identity) =>
  memberships.find(membership => membership.businessId === businessId) ?? memberships[0];

/** Who is signed in on this device. Every open copy of the app shares it. */
export class Session {
  /** `identity` is undefined until the device's secrets have been read. */
  readonly state = createStore<{ identity?: Identity | null }>(() => ({}));
  private readonly device: DeviceStorage;
  private readonly http: Send;

  constructor(device: DeviceStorage, http: Send) {
    this.device = device;
    this.http = http;
  }

  async load(): Promise<Identity | null> {
    const identity: Identity | null = JSON.parse((await this.device.secrets.read()) ?? 'null');
    this.state.setState({ identity });
    return identity;
  }

  /** Follows what the other copies do, until the returned function is called. */
  start(): () => void {
    const load = () => this.load().catch(() => this.state.setState({ identity: null }));
    void load();
    return this.device.instances.listen('session', load);
  }

  requestCode(email: string): Promise<void> {
    return this.http({ method: 'POST', path: '/auth/code', body: { email } });
  }

  async verify(body: Verification): Promise<void> {
    const signedIn = await this.http<SignedIn>({ method: 'POST', path: '/auth/verify', body });
    await this.change(() => signedIn);
  }

  /** Asks again where the person belongs and is invited, and opens that business if one is named. */
  async refreshAccount(businessId?: string): Promise<void> {
    const account = await this.send<Account>({ path: '/account' });
    await this.change(current =>
      current?.email === account.email
        ? { ...current, ...account, businessId: businessId ?? current.businessId }
        : current,
    );
  }

  async openBusiness(businessId: string): Promise<void> {
    await this.change(current => current && { ...current, businessId });
  }

  async signOut(): Promise<void> {
    // Offline, forgetting the tokens has to do.
    await this.send({ method: 'POST', path: '/auth/sign-out' }).catch(() => {});
    await this.change(() => null);
  }

  /** Sends as that person, and never as whoever has signed in since. */
  async send<Result>(request: ApiRequest, email = this.state.getState().identity?.email) {
    const sendAs = (identity?: Identity | null) =>
      identity && identity.email === email
        ? this.http<Result>({
            ...request,
            headers: { ...request.headers, Authorization: `Bearer ${identity.token}` },
          })
        : Promise.reject(signedOut());

    const { identity } = this.state.getState();
    try {
      return await sendAs(identity);
    } catch (error) {
      if (!hasStatus(error, 401) || !identity || identity.email !== email) {
        throw error;
      }
      return sendAs(await this.renew(identity));
    }
  }

  private renew(expired: Tokens): Promise<Identity | null> {
    return this.change(async current => {
      // Another request, or another copy of the app, may have renewed it already.
      if (current?.token !== expired.token) {
        return current;
      }
      const body = { refreshToken: current.refreshToken };
      return this.http<Tokens>({ method: 'POST', path: '/auth/refresh', body }).then(
        tokens => ({ ...current, ...tokens }),
        error => (hasStatus(error, 401) && isVerdict(error) ? null : Promise.reject(error)),
      );
    });
  }

  private change(next: (current: Identity | null) => Identity | null | Promise<Identity | null>) {
    const { secrets, instances } = this.device;
    return instances.exclusively('session', async () => {
      // A keychain that can't be read just now is no reason to sign anyone out.
      const current = await this.load().catch(() => this.state.getState().identity ?? null);
      const identity = await next(current);
      await (identity ? secrets.write(JSON.stringify(identity)) : secrets.clear());
      this.state.setState({ identity });
      instances.announce('session');
      return identity;
    });
  }
}
