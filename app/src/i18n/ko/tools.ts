import type { tools as english } from '../en/tools';
import type { Translation } from '../translation';

export const tools: Translation<typeof english> = {
  Goal: { title: '목표', summary: '언제 달성하는지, 무엇을 바꾸면 빨라지는지' },
  Growth: { title: '자산 성장 리포트', summary: '일별, 월별로 보는 순자산 변동 이유' },
  Forecast: { title: '미래 예측', summary: '앞으로 40년 동안의 연도별 자산' },
  Backtest: { title: '백테스트', summary: 'ETF를 매달 샀다면 얼마가 됐을지' },
  DividendCalendar: { title: '배당 캘린더', summary: '보유 종목의 배당락일과 지급일' },
};
