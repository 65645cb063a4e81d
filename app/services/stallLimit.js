const STALL_LIMIT_MS = 30_000;

/** Runs `download({ signal, onProgress })`, and aborts it once nothing has come for 30 s. A slow one carries on. */
export async function withStallLimit(download) {
  const controller = new AbortController();
  let timer;

  function onProgress() {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), STALL_LIMIT_MS);
  }

  onProgress();
  try {
    return await download({ signal: controller.signal, onProgress });
  } finally {
    clearTimeout(timer);
  }
}
