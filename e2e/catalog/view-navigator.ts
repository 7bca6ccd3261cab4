import { expect, type Page, type Request, test } from '@playwright/test';

import type { PageContext, RecordIds, View } from './catalog.types.ts';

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

/** Resolves once every image has loaded and the DOM has stopped changing. */
function waitForIdleFrames(page: Page) {
  return page.evaluate(async (requiredFrameCount) => {
    let idleFrameCount = 0;
    const observer = new MutationObserver(() => {
      idleFrameCount = 0;
    });
    observer.observe(document.body, {
      attributes: true,
      childList: true,
      subtree: true,
    });
    while (idleFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      if (Array.from(document.images).every(({ complete }) => complete))
        idleFrameCount += 1;
    }
    observer.disconnect();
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

  const listPendingUrls = async () => {
    await waitForIdleFrames(page);
    return [...pendingRequests].map((request) => request.url());
  };

  const openView = async ({
    path,
    steps = [],
    expectedText,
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
    await expect.poll(listPendingUrls, { intervals: [50] }).toEqual([]);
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
