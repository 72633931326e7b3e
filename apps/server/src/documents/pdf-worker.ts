/** Worker thread entry point: receives a document as JSON and responds with the PDF's bytes. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parentPort } from 'node:worker_threads';

import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';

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

parentPort?.on('message', (documentJson: string) => {
  const bytes = compiler.pdf({
    mainFilePath: join(templateDirectory, 'document.typ'),
    inputs: { document: documentJson },
  });
  compiler.evictCache(CACHE_MAXIMUM_AGE);
  parentPort?.postMessage(bytes);
});
