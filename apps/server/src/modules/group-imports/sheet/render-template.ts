import { FOREMAN_TICKET_NUMBER } from '@chit/domain';

import { renderCsv } from '../../../documents/render-csv.ts';
import type { DownloadFile } from '../../../http/file-response.ts';
import type { TemplateQuery } from '../schemas.ts';
import { GROUP_SHEET_LAYOUT } from './group-sheet-layout.ts';

/** Returns a sheet with the headings and one numbered row for each ticket. */
export function renderTemplate({ memberCount, hasForemanTicket }: TemplateQuery): DownloadFile {
  const headings = Object.values(GROUP_SHEET_LAYOUT.columnNames).flatMap((names) =>
    names.slice(0, 1),
  );
  const rows = Array.from({ length: memberCount }, (_, index) => {
    const ticketNumber = index + 1;
    const isForeman = hasForemanTicket && ticketNumber === FOREMAN_TICKET_NUMBER;
    const filledCells = isForeman ? [ticketNumber, 'Foreman'] : [ticketNumber];
    return headings.map((_heading, columnIndex) => filledCells[columnIndex] ?? null);
  });
  return {
    fileName: 'running-group.csv',
    contentType: 'text/csv',
    bytes: renderCsv(headings, rows),
  };
}
