import type { backtest as english } from '../en/backtest';
import type { Translation } from '../translation';

export const backtest: Translation<typeof english> = {
  title: '백테스트',
  symbols: 'ETF',
  symbolsHint: '같은 통화의 종목을 3개까지 고를 수 있습니다.',
  addSymbol: 'ETF 추가',
  removeSymbol: '{{symbol}} 빼기',
  startMonth: '시작 월',
  endMonth: '종료 월',
  monthlyAmount: '월 투자금',
  amountHint: 'ETF의 통화 기준입니다.',
  buyDay: '매수일',
  firstTradingDay: '매달 첫 거래일',
  run: '백테스트 실행',
  importHistory: '{{symbol}} 가격 가져오기',
  results: '결과',
  range: '{{from}} ~ {{to}}',
  plan: '{{months}}개월 동안 매달 {{amount}}',
  clipped: '{{asked}}의 가격 기록이 다 있지 않아 {{covered}} 기간으로 계산했습니다.',
  chart: 'ETF별 평가액 변화',
  invested: '투자 원금',
  finalValue: '최종 평가액',
  cagr: 'CAGR (근사치)',
  cagrExplanation:
    '원금 전체를 첫날 넣었다고 보고 계산한 연평균 수익률입니다. 실제로는 대부분 나중에 넣었으므로 낮게 나옵니다. 해마다 10%씩 오르는 자산도 10년이면 5.32%로 표시됩니다.',
  xirr: '연 수익률 (XIRR)',
  xirrExplanation: '각 매수 금액을 실제로 산 날부터 따져 계산한 연 수익률입니다.',
  drawdown: '최대 낙폭',
  drawdownExplanation:
    '일별 평가액이 이전 고점에서 가장 크게 떨어진 비율입니다. 새로 산 금액이 평가액에 더해지므로 가격의 낙폭보다 작습니다.',
  noDividends: '배당, 수수료, 세금은 포함하지 않습니다. 과거의 성과가 미래의 수익을 보장하지 않습니다.',
  save: '이 결과 저장',
  saved: '저장한 결과',
  deleteRun: '{{symbols}} 결과 삭제',
  deleted: '결과를 삭제했습니다',
  unreadable: '앱에서 표시할 수 있는 결과 없이 저장된 항목입니다. 위에 조건을 채워 두었으니 다시 실행해 주세요.',
};
