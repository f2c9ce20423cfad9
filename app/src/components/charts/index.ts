export type { Marker, Reference } from './Annotations';
export { BarChart, type Bar, type BarSeries } from './BarChart';
export { ChartGroup } from './ChartGroup';
export { Legend } from './Legend';
export { LineChart, type Band, type LineSeries } from './LineChart';
export { PieChart, type Slice } from './PieChart';
export { Sparkline } from './Sparkline';
