import { act, render, renderHook } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { AppProviders } from '@/AppProviders';
import { useLiveData } from '@/hooks/use-live-data';
import type { Adapters } from '@/services/adapters';
import { createServices } from '@/services/create-services';
import {
  type Preferences,
  updatePreferences,
} from '@/stores/preferences.store';
import type { Session } from '@/stores/session.store';

import { SESSION } from '../fixtures/account';
import { FIXTURE_NOW } from '../fixtures/values';
import {
  createStandInApi,
  type StandInApi,
  type StandInResponses,
} from '../stand-ins/api/stand-in-api';
import { createTestAdapters } from './test-adapters';

/** Enough for start-up, then a query, then the queries that depend on it. */
const SETTLE_ROUND_COUNT = 6;

interface Options {
  responses?: StandInResponses;
  /** Replaces `responses`, for faults that must exist before the first render. */
  api?: StandInApi;
  adapters?: Partial<Adapters>;
  preferences?: Partial<Preferences>;
  /** Pass null to start signed out. */
  session?: Session | null;
  now?: string;
}

/** Advances the fake clock, then lets pending requests, events and renders finish. */
export const advanceTime = async (durationMs = 0) => {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
};

const prepareApp = ({
  responses,
  api = createStandInApi(responses),
  adapters,
  preferences = {},
  session = SESSION,
  now = FIXTURE_NOW,
}: Options) => {
  jest.useFakeTimers({ now: new Date(now) });
  updatePreferences(preferences);
  const services = createServices({
    ...createTestAdapters(api, session),
    ...adapters,
  });
  const Wrapper = ({ children }: { children: ReactNode }) => (
    <AppProviders services={services}>{children}</AppProviders>
  );

  return { api, services, Wrapper };
};

/** Renders the real routes at `url` against the stand-in API, on a fake clock. */
export const renderApp = async (url: string, options: Options = {}) => {
  const { api, services, Wrapper } = prepareApp(options);
  const { getPathname, getSearchParams, unmount } = renderRouter('./app', {
    initialUrl: url,
    wrapper: Wrapper,
  });
  await advanceTime();

  return {
    api,
    adapters: services.adapters,
    getPathname,
    getSearchParams,
    unmount,
  };
};

/** Renders a hook inside the app's providers, with the event stream connected. */
export const renderAppHook = async <Result,>(
  useSubject: () => Result,
  options: Options = {},
) => {
  const { api, Wrapper } = prepareApp(options);
  const { result, unmount } = renderHook(
    () => {
      useLiveData();
      return useSubject();
    },
    { wrapper: Wrapper },
  );
  await advanceTime();

  return { api, result, unmount };
};

const LiveData = ({ children }: { children: ReactNode }) => {
  useLiveData();
  return children;
};

/** Renders an element inside the app's providers, without the router. */
export const renderComponent = async (
  element: ReactNode,
  options: Options = {},
) => {
  const { api, Wrapper } = prepareApp(options);
  render(<LiveData>{element}</LiveData>, { wrapper: Wrapper });
  await advanceTime();

  return { api };
};
