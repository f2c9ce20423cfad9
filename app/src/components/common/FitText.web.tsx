import { useLayoutEffect, useRef } from 'react';
import { Text, type TextProps } from './Text';

const SAFETY = 0.97;

function shrinkToFit(content: HTMLElement | null) {
  const line = content?.parentElement;
  if (!content || !line) return;
  if (content.style.fontSize) content.style.fontSize = '';
  const { clientWidth, scrollWidth } = line;
  if (clientWidth > 0 && scrollWidth > clientWidth)
    content.style.fontSize = `${(SAFETY * clientWidth) / scrollWidth}em`;
}

/** Browsers have no `adjustsFontSizeToFit`, so the line is measured. */
export function FitText({ children, style, ...props }: TextProps) {
  const content = useRef<HTMLSpanElement>(null);
  useLayoutEffect(() => {
    const fit = () => shrinkToFit(content.current);
    // Waiting for the frame lets all the lines of a list share one layout pass.
    const frame = requestAnimationFrame(fit);
    document.fonts.addEventListener('loadingdone', fit);
    window.addEventListener('resize', fit);
    return () => {
      cancelAnimationFrame(frame);
      document.fonts.removeEventListener('loadingdone', fit);
      window.removeEventListener('resize', fit);
    };
  }, [children]);
  return (
    <Text
      tabular
      numberOfLines={1}
      style={[{ flexShrink: 1 }, style]}
      onLayout={() => shrinkToFit(content.current)}
      {...props}
    >
      <span ref={content}>{children}</span>
    </Text>
  );
}
