import type { Instant } from '../time/calendar';
import type { Span } from '../time/zone';

/** An end is exclusive, so back to back is no overlap. */
export function overlaps(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}

export function covers(outer: Span, inner: Span): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

export function byStart(a: { start: Instant }, b: { start: Instant }): number {
  return a.start < b.start ? -1 : Number(a.start > b.start);
}

export function later(a: Instant, b: Instant): Instant {
  return a > b ? a : b;
}

/** From the first start to the last end of one or more spans. */
export function extentOf(spans: readonly Span[]): Span {
  return {
    start: spans.map(({ start }) => start).reduce((a, b) => (a < b ? a : b)),
    end: spans.map(({ end }) => end).reduce(later),
  };
}

/** The same time as the fewest spans, in order. */
function joinSpans(spans: readonly Span[]): Span[] {
  const joined: Span[] = [];
  for (const { start, end } of [...spans].sort(byStart)) {
    const last = joined.at(-1);
    if (last && start <= last.end) last.end = later(last.end, end);
    else if (start < end) joined.push({ start, end });
  }
  return joined;
}

/** What is left of `spans` once `taken` is cut out, in order. */
export function subtractSpans(spans: readonly Span[], taken: readonly Span[]): Span[] {
  const cuts = joinSpans(taken);
  return joinSpans(spans).flatMap((span) => {
    const left: Span[] = [];
    let start = span.start;
    for (const cut of cuts.filter((each) => overlaps(each, span))) {
      if (start < cut.start) left.push({ start, end: cut.start });
      start = cut.end;
    }
    return start < span.end ? [...left, { start, end: span.end }] : left;
  });
}
