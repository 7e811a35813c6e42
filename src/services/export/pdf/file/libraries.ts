/* eslint-disable @typescript-eslint/no-require-imports -- An inline require defers evaluating these large libraries until the first export, in Metro, Jest and Node alike. */
import type fontkit from '@pdf-lib/fontkit';
import type * as pdfLib from 'pdf-lib';

// The self-contained UMD builds have the same exports under every module loader.

export function loadPdfLib(): typeof pdfLib {
  return require('pdf-lib/dist/pdf-lib.min.js');
}

export function loadFontkit(): typeof fontkit {
  return require('@pdf-lib/fontkit/dist/fontkit.umd.min.js');
}
