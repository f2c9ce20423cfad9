import { CHANGE_PARTS, type Change } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { Amount, FigureRow, Percent } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { usePartColors } from './partColors';

/** A change, its three parts and its return. Each row's test id starts with `name`. */
export function PartFigures({ of: { rounded, returnPct, to }, name }: { of: Change; name: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const partColors = usePartColors();
  const signed = (part: keyof Change['rounded']) => <Amount signed value={rounded[part]} currency={to.currency} />;
  return (
    <>
      <FigureRow strong testID={`${name}-change`} label={t('growth.change')} value={signed('change')} />
      {CHANGE_PARTS.map((part) => (
        <FigureRow
          key={part}
          testID={`${name}-${part}`}
          swatch={partColors[part]}
          label={t(`growth.parts.${part}`)}
          explanation={t(`growth.explain.${part}`)}
          // Money put in is not a gain, so it does not take a gain's colour.
          value={part === 'added' ? format.money(rounded.added, to.currency, { signed: true }) : signed(part)}
        />
      ))}
      <FigureRow
        testID={`${name}-return`}
        label={t('growth.summary.return')}
        explanation={t('growth.explain.return')}
        value={<Percent signed variant="strong" value={returnPct} />}
      />
    </>
  );
}
