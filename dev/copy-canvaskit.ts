import { copyFileSync } from 'node:fs';
import path from 'node:path';

/** Copies the WebAssembly module that Skia loads in a browser to dev/public. */
export function copyCanvasKit(): void {
  copyFileSync(
    require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
    path.join(__dirname, 'public', 'canvaskit.wasm'),
  );
}
