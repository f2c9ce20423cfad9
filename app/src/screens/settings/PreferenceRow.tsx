import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, useToast, type IconName, type Option } from '../../components/common';
import { OptionSheet } from '../../components/forms';
import { usePreferences, type Choices } from '../../contexts/PreferencesContext';

interface PreferenceRowProps<Name extends keyof Choices> {
  name: Name;
  icon: IconName;
  options: Option<Choices[Name]>[];
}

export function PreferenceRow<Name extends keyof Choices>({ name, icon, options }: PreferenceRowProps<Name>) {
  const { t } = useTranslation();
  const toast = useToast();
  const { choices, choose } = usePreferences();
  const [open, setOpen] = useState(false);
  const title = t(`settings.${name as keyof Choices}.title`);
  const chosen = options.find(({ value }) => value === choices[name]);
  return (
    <>
      <Row icon={icon} title={title} subtitle={chosen?.label} chevron onPress={() => setOpen(true)} />
      <OptionSheet
        open={open}
        title={title}
        options={options}
        value={choices[name]}
        onChange={async (value) => {
          if (!(await choose({ [name]: value }))) toast(t('settings.choiceNotKept'));
        }}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
