import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type MouseEvent,
  type ReactElement,
} from 'react';
import type { Point } from '@salon/core/drawing/geometry';
import { listenForDrags } from './browser-drag';
import type { PinnedScrollProps } from './pinned-scroll';

const pointOf = ({ nativeEvent }: MouseEvent): Point => ({
  x: nativeEvent.offsetX,
  y: nativeEvent.offsetY,
});

/** One scroller with sticky edges, which the browser moves without waiting for any script. */
export function PinnedScroll(props: PinnedScrollProps): ReactElement {
  const { ref, label, content, corner, top, left, backdrop, children, onTap, onHover } = props;
  const { drag } = props;
  const frame = useRef<HTMLDivElement>(null);
  // Reading the element's own offset would force a layout, and gives 0 under another screen.
  const offset = useRef({ x: 0, y: 0 });
  const laidOut = useRef(false);

  function scrollTo(to: Point): void {
    offset.current = to;
    if (laidOut.current) frame.current?.scrollTo(to.x, to.y);
  }
  useImperativeHandle(ref, () => ({ offset: () => offset.current, scrollTo }));

  const current = useEffectEvent(() => {
    const { x = 0, y = 0 } = frame.current?.getBoundingClientRect() ?? {};
    return { drag, origin: { x: x + corner.width, y: y + corner.height } };
  });
  useEffect(() => (frame.current ? listenForDrags(frame.current, current) : undefined), []);

  // The observer runs before the first paint, and again when the screen comes back into view.
  useLayoutEffect(() => {
    const element = frame.current;
    if (!element) return;
    const observer = new ResizeObserver(() => {
      laidOut.current = true;
      element.scrollTo(offset.current.x, offset.current.y);
    });
    observer.observe(element);
    return () => observer.disconnect();
  }, []);

  return (
    <div
      ref={frame}
      role="region"
      aria-label={label}
      tabIndex={0}
      className="absolute inset-0 grid select-none overflow-auto overscroll-contain bg-page will-change-scroll"
      style={{
        gridTemplateColumns: `${corner.width}px ${content.width}px`,
        gridTemplateRows: `${corner.height}px ${content.height}px`,
        scrollPadding: `${corner.height}px 0 0 ${corner.width}px`,
        scrollbarWidth: 'thin',
        overflowAnchor: 'none',
        contain: 'strict',
      }}
      onScroll={({ currentTarget: { scrollLeft, scrollTop, clientHeight } }) => {
        if (clientHeight > 0) offset.current = { x: scrollLeft, y: scrollTop };
      }}
    >
      <div className="sticky left-0 top-0 z-30 bg-page" />
      <div className="sticky top-0 z-20 flex bg-page">{top}</div>
      <div className="sticky left-0 z-10 bg-page">{left}</div>
      <div className="relative z-0">
        {backdrop}
        <div
          data-testid="backdrop"
          className="absolute inset-0 cursor-pointer"
          onClick={(event) => onTap(pointOf(event))}
          onPointerMove={(event) =>
            onHover(event.pointerType === 'mouse' && event.buttons === 0 ? pointOf(event) : null)
          }
          onPointerLeave={() => onHover(null)}
        />
        {children}
      </div>
    </div>
  );
}
