import type { DownloadOptions, FileLocation, FileStore } from '@core/files';

const STALL_TIMEOUT_MS = 8000;

/** A slow download may take any time, but one that receives nothing for 8 s is aborted. */
export async function downloadWithStallTimeout(
  fileStore: FileStore,
  url: string,
  location: FileLocation,
  { signal, onProgress }: DownloadOptions,
): Promise<void> {
  const controller = new AbortController();
  const abortDownload = (): void => controller.abort();
  if (signal.aborted) abortDownload();
  signal.addEventListener('abort', abortDownload);

  let timeoutId = setTimeout(abortDownload, STALL_TIMEOUT_MS);
  try {
    await fileStore.downloadFile(url, location, {
      signal: controller.signal,
      onProgress(receivedBytes) {
        clearTimeout(timeoutId);
        timeoutId = setTimeout(abortDownload, STALL_TIMEOUT_MS);
        onProgress(receivedBytes);
      },
    });
  } finally {
    clearTimeout(timeoutId);
  }
}
