import type { EditorParams, ScreenEntry } from '../../navigation/types';
import { PriceEditorScreen } from './PriceEditorScreen';
import { SymbolEditorScreen } from './SymbolEditorScreen';
import { TypedPricesScreen } from './TypedPricesScreen';
import { UpdatePricesScreen } from './UpdatePricesScreen';

/** A symbol may be a rate, such as USD/KRW. */
export type PricesRoutes = {
  UpdatePrices: { symbol?: string } | undefined;
  PriceEditor: EditorParams<{ id?: string; symbol?: string }>;
  TypedPrices: { symbol?: string } | undefined;
  SymbolEditor: EditorParams<{ id?: string }>;
};

export const pricesScreens: ScreenEntry[] = [
  { kind: 'editor', name: 'UpdatePrices', component: UpdatePricesScreen, title: 'prices.update.title' },
  { kind: 'editor', name: 'PriceEditor', component: PriceEditorScreen, title: 'prices.type' },
  { kind: 'page', name: 'TypedPrices', component: TypedPricesScreen, title: 'prices.typed.title' },
  { kind: 'editor', name: 'SymbolEditor', component: SymbolEditorScreen, title: 'prices.symbol.edit' },
];
