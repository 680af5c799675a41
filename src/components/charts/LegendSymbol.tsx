import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { ChartSymbols, type SymbolStyle } from './ChartSymbols';

const SIZE = 16;
const CENTRE = [{ x: SIZE / 2, y: SIZE / 2 }];

export function LegendSymbol(symbolStyle: SymbolStyle) {
  return (
    <Svg width={SIZE} height={SIZE} aria-hidden style={styles.symbol}>
      <ChartSymbols {...symbolStyle} points={CENTRE} />
    </Svg>
  );
}

const styles = StyleSheet.create({ symbol: { flexShrink: 0 } });
