import type { TimelineRow } from '@/lib/history/timeline';
import { isEpisode } from '@/lib/messages/episodes';
import type { Tone } from '@/theme/palette';
import { faultTitle } from './faults';
import { dotted, formatClock, formatDay } from './format';
import { episodeSpanText, eventTitle, eventTone, messageText } from './messages';
import { RUN_KIND_TEXT, RUN_RESULT_LOOK, runFiguresText } from './runs';
import { words } from './words';

export interface RowWording {
  title: string;
  /** Empty for a fault, whose `facts` are its times. */
  time: string;
  facts: string;
  /** The robot's own words, where they add something. */
  note: string;
  tone: Tone;
}

export function wordingOfRow(row: TimelineRow, areaIsApproximate: boolean): RowWording {
  const time = row.at === null ? words.timeUnknown : formatClock(row.at);
  if (row.kind === 'run') {
    const { run } = row;
    const { label, tone } = RUN_RESULT_LOOK[run.result];
    const note = run.errorCode === null ? '' : faultTitle(run.errorCode);
    return {
      title: dotted(RUN_KIND_TEXT[run.kind], label),
      time,
      facts: runFiguresText(run, areaIsApproximate),
      note,
      tone,
    };
  }
  const { event } = row;
  const [title, tone] = [messageText.repeated(eventTitle(event), row.repeats), eventTone(event)];
  if (!isEpisode(event)) return { title, time, facts: '', note: '', tone };
  const facts = episodeSpanText(event, event.at ?? Date.now());
  return { title, time: '', facts, note: event.text === title ? '' : event.text, tone };
}

export type HistoryLine = TimelineRow | { kind: 'day'; key: string; label: string };

const fold = (text: string): string => text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();

/** The rows that have every word of `search`, in any case and with any accents, under their days. */
export function historyLines(rows: TimelineRow[], search: string, now: number): HistoryLine[] {
  const wanted = fold(search.slice(0, 200)).split(/\s+/).filter(Boolean);
  const lines: HistoryLine[] = [];
  let lastDay = '';
  for (const row of rows) {
    const day = formatDay(row.at, now);
    if (wanted.length > 0) {
      const { title, time, facts, note } = wordingOfRow(row, false);
      const raw = row.kind === 'event' ? [row.event.text, row.event.code, row.event.vendorCode] : [];
      const text = fold([day, title, time, facts, note, ...raw].join(' '));
      if (!wanted.every((word) => text.includes(word))) continue;
    }
    if (day !== lastDay) lines.push({ kind: 'day', key: `day ${row.key}`, label: day });
    lastDay = day;
    lines.push(row);
  }
  return lines;
}
