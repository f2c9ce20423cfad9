import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Inline } from './Layout';

/** Compact buttons that share a line, and take more lines where they must. They are secondary unless they say. */
export function ButtonRow({ buttons }: { buttons: readonly (ButtonProps | false | undefined)[] }) {
  return (
    <Inline wrap>
      {buttons.map(
        (button) =>
          button && <Button key={button.label} compact variant="secondary" {...button} style={styles.share} />,
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({ share: { flexGrow: 1, minWidth: '30%' } });
