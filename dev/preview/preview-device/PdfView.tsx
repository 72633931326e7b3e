import type { PdfViewProps } from '@chit/mobile/src/device';
import { useEffect, useEffectEvent, useState, type UIEvent } from 'react';

const RENDER_SCALE = 2;

/** Rasterizes with pdf.js because headless Chromium has no PDF viewer. */
async function renderPageImages(uri: string): Promise<string[]> {
  const { getDocument } = await import('unpdf/pdfjs');
  const loadingTask = getDocument({ data: await (await fetch(uri)).arrayBuffer() });
  const pdf = await loadingTask.promise;
  const imageUrls: string[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: RENDER_SCALE });
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    await page.render({ canvas, viewport }).promise;
    imageUrls.push(canvas.toDataURL());
  }
  await loadingTask.destroy();
  return imageUrls;
}

export function PdfView({ file, onPageChange, onError }: PdfViewProps) {
  const [imageUrls, setImageUrls] = useState<string[]>([]);
  const handleError = useEffectEvent(() => onError?.());
  const handleLoad = useEffectEvent((loadedImageUrls: string[]) => {
    setImageUrls(loadedImageUrls);
    onPageChange?.(1, loadedImageUrls.length);
  });

  useEffect(() => {
    let isCurrent = true;
    renderPageImages(file.uri).then(
      (loadedImageUrls) => {
        if (isCurrent) handleLoad(loadedImageUrls);
      },
      (error: unknown) => {
        console.warn(error);
        if (isCurrent) handleError();
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [file.uri]);

  function handleScroll({ currentTarget }: UIEvent) {
    const { scrollTop, clientHeight, scrollHeight } = currentTarget;
    const centerFraction = (scrollTop + clientHeight / 2) / scrollHeight;
    onPageChange?.(Math.ceil(centerFraction * imageUrls.length), imageUrls.length);
  }

  return (
    <div
      data-testid="pdf-view"
      style={{ flex: '1 1 0', overflowY: 'auto' }}
      onScroll={handleScroll}
    >
      {imageUrls.map((imageUrl, pageIndex) => (
        <img
          key={pageIndex}
          src={imageUrl}
          alt={`Page ${pageIndex + 1}`}
          style={{ display: 'block', width: '100%', marginBottom: 12 }}
        />
      ))}
    </div>
  );
}
