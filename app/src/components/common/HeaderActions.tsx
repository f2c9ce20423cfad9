import { useLayoutEffect, useRef } from 'react';
import { useAppNavigation } from '../../navigation/hooks';
import { IconButton, type IconButtonProps } from './IconButton';
import { Inline } from './Layout';

/** Puts icon buttons on the right of the screen's header. The list need not be memoised. */
export function useHeaderActions(actions: Pick<IconButtonProps, 'icon' | 'label' | 'onPress'>[]): void {
  const navigation = useAppNavigation();
  const latest = useRef(actions);
  useLayoutEffect(() => {
    latest.current = actions;
  });

  const appearance = actions.map(({ icon, label }) => icon + label).join();
  useLayoutEffect(() => {
    const buttons = latest.current.map(({ icon, label }, index) => (
      <IconButton
        key={label}
        icon={icon}
        label={label}
        color="onBrand"
        onPress={() => latest.current[index]?.onPress()}
      />
    ));
    navigation.setOptions({ headerRight: () => <Inline gap="none">{buttons}</Inline> });
  }, [navigation, appearance]);
}

/** Replaces the title that the screen was registered with. */
export function useHeaderTitle(title: string | undefined): void {
  const navigation = useAppNavigation();
  useLayoutEffect(() => {
    if (title !== undefined) navigation.setOptions({ title });
  }, [navigation, title]);
}
