/** Worker thread entry point: receives a document as JSON and posts a `PdfResponse`. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parentPort } from 'node:worker_threads';

import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';

export type PdfResponse = { bytes: Uint8Array } | { diagnostics: string };

const FONT_SCRIPTS = ['Latin', 'Devanagari', 'Tamil', 'Telugu', 'Kannada', 'Malayalam'];
const FONT_WEIGHTS = ['400Regular', '600SemiBold'];
/** Typst's cache grows without limit unless entries unused for this many documents are evicted. */
const CACHE_MAXIMUM_AGE = 10;

function readFont(script: string, weight: string): Buffer {
  const specifier = `@expo-google-fonts/anek-${script.toLowerCase()}/${weight}/Anek${script}_${weight}.ttf`;
  return readFileSync(new URL(import.meta.resolve(specifier)));
}

const templateDirectory = join(import.meta.dirname, 'template');
const fontBlobs = FONT_SCRIPTS.flatMap((script) =>
  FONT_WEIGHTS.map((weight) => readFont(script, weight)),
);
const compiler = NodeCompiler.create({ workspace: templateDirectory, fontArgs: [{ fontBlobs }] });

/** Never throws, which would end the worker and unload the native compiler. */
function compileDocument(documentJson: string): PdfResponse {
  try {
    const mainFilePath = join(templateDirectory, 'document.typ');
    return { bytes: compiler.pdf({ mainFilePath, inputs: { document: documentJson } }) };
  } catch (error) {
    // The compiler's error has its diagnostics in `code`, and an empty `message`.
    return { diagnostics: String((error as NodeJS.ErrnoException).code) };
  } finally {
    compiler.evictCache(CACHE_MAXIMUM_AGE);
  }
}

parentPort?.on('message', (documentJson: string) => {
  parentPort?.postMessage(compileDocument(documentJson));
});
