import { useLayoutEffect, useRef } from 'react';
import { Text, type TextProps } from './Text';

const SAFETY = 0.97;

const mounted = new Set<HTMLElement>();
const waiting = new Set<HTMLElement>();

const contentOf = (line: HTMLElement) => line.firstElementChild as HTMLElement;

/** All are measured before any is changed, so that the lines of a list share one layout pass. */
function fitWaiting() {
  const lines = [...waiting];
  waiting.clear();
  for (const { style } of lines.map(contentOf)) if (style.fontSize) style.fontSize = '';
  const measured = lines.map((line) => ({ line, room: line.clientWidth, needed: line.scrollWidth }));
  for (const { line, room, needed } of measured) {
    if (room > 0 && needed > room) contentOf(line).style.fontSize = `${(SAFETY * room) / needed}em`;
  }
}

function fitInNextFrame(line: HTMLElement) {
  if (waiting.size === 0) requestAnimationFrame(fitWaiting);
  waiting.add(line);
}

// `onLayout` would do, but it walks up the whole page for each line.
const sizes = new ResizeObserver((entries) => entries.forEach(({ target }) => fitInNextFrame(target as HTMLElement)));
const fitAll = () => mounted.forEach(fitInNextFrame);
document.fonts.addEventListener('loadingdone', fitAll);
window.addEventListener('resize', fitAll);

/** Browsers have no `adjustsFontSizeToFit`, so the line is measured. */
export function FitText({ children, style, ...props }: TextProps) {
  const content = useRef<HTMLSpanElement>(null);
  useLayoutEffect(() => {
    const line = content.current!.parentElement!;
    mounted.add(line);
    sizes.observe(line);
    return () => {
      mounted.delete(line);
      sizes.unobserve(line);
    };
  }, []);
  useLayoutEffect(() => fitInNextFrame(content.current!.parentElement!), [children]);
  return (
    <Text tabular numberOfLines={1} style={[{ flexShrink: 1 }, style]} {...props}>
      <span ref={content}>{children}</span>
    </Text>
  );
}
