import { expect, type Page, type Request, test } from '@playwright/test';

import type { PageContext, RecordIds, View } from './catalog.types.ts';
import { waitForPicture } from './pixel-assertions.ts';

const TAB_PATHS = ['/', '/telescope', '/plan', '/gallery', '/settings'];

/** Opening this screen unmounts the tabs, with their sheets and scroll positions. */
const NON_TAB_PATH = '/about';

const IDLE_FRAME_COUNT = 3;

function openPath(page: Page, path: string) {
  return page.evaluate(
    (paths) => paths.forEach(window.previewControls.openPath),
    TAB_PATHS.includes(path) ? [NON_TAB_PATH, path] : [path],
  );
}

/** Describes the DOM changes of the next few animation frames, and the images that are still loading. */
function listPageActivity(page: Page) {
  return page.evaluate(async (frameCount) => {
    // A lazy image outside the viewport would never complete.
    for (const image of Array.from(document.images)) image.loading = 'eager';
    const mutations: MutationRecord[] = [];
    const observer = new MutationObserver((records) =>
      mutations.push(...records),
    );
    observer.observe(document.body, {
      attributes: true,
      childList: true,
      subtree: true,
    });
    for (let index = 0; index < frameCount; index += 1)
      await new Promise(requestAnimationFrame);
    observer.disconnect();
    return [
      // A spinner never stops changing.
      ...mutations
        .filter(
          ({ target }) => !(target as Element).closest('[role=progressbar]'),
        )
        .map(
          ({ target, attributeName, type }) =>
            `${attributeName ?? type} of ${target.nodeName} changed`,
        ),
      ...Array.from(document.images)
        .filter(({ complete }) => !complete)
        .map(({ src }) => `${src} is loading`),
    ];
  }, IDLE_FRAME_COUNT);
}

/** The requests of `page` that have started since this call and are in flight, except the event stream. */
function trackPendingRequests(page: Page) {
  const requests = new Set<Request>();
  page.on('request', (request) => {
    if (!request.url().endsWith('/api/stream')) requests.add(request);
  });
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
  return requests;
}

/** Opens views inside the running app, without loading it again. */
export function createViewNavigator<Context extends PageContext>(
  context: Context,
  recordIds: RecordIds,
) {
  const { page } = context;
  const pendingRequests = trackPendingRequests(page);

  const listActivity = async () => [
    ...(await listPageActivity(page)),
    ...Array.from(pendingRequests, (request) => `${request.url()} is pending`),
  ];

  const openView = async ({
    path,
    steps = [],
    expectedText,
    pictureName,
  }: View<Context>) => {
    await openPath(
      page,
      path.replace(
        /\{(\w+)\}/,
        (_match, key: keyof RecordIds) => recordIds[key],
      ),
    );
    for (const step of steps) await step(context);
    if (expectedText)
      await page
        .getByText(expectedText)
        .filter({ visible: true })
        .first()
        .waitFor();
    await expect.poll(listActivity, { intervals: [50] }).toEqual([]);
    if (pictureName) await waitForPicture(page, pictureName);
  };

  return {
    /** Opens `view`, calls `inspectView` once it has settled, and leaves it. */
    visitView: (view: View<Context>, inspectView?: () => Promise<unknown>) =>
      test.step(view.name, async () => {
        const runVisit = async () => {
          await openView(view);
          await inspectView?.();
          for (const step of view.exitSteps ?? []) await step(context);
        };
        // A soft assertion lets one pass report every broken view.
        await expect
          .soft(runVisit(), `visit of ${view.name}`)
          .resolves.toBeUndefined();
      }),
  };
}
