import type { Response } from 'express';

/** Sends a file whose URL never changes content, so that a phone downloads it once. */
export function sendMediaFile(response: Response, filePath: string): void {
  response.sendFile(filePath, {
    dotfiles: 'allow',
    headers: { 'Cache-Control': 'private, max-age=31536000, immutable' },
  });
}
