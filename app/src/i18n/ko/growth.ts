import type { growth as english } from '../en/growth';
import type { Translation } from '../translation';

export const growth: Translation<typeof english> = {
  title: '자산 성장 리포트',
  view: { label: '보기', daily: '일별', monthly: '월별' },
  reach: { label: '기간', usual: '최근 {{months}}개월', firstTrade: '첫 거래부터' },
  lastDays: '최근 {{days}}일',
  netWorth: '순자산',
  invested: '투자 원금',
  change: '증감',
  estimated: '추정',
  since: '{{day}} 대비',
  parts: { market: '시세', currency: '환율', added: '입출금' },
  explain: {
    market: '보유 종목의 가격이 움직여 생긴 손익입니다. 수수료와 예수금으로 받은 배당이 반영됩니다.',
    currency: '외화로 보유한 종목과 현금이 환율 때문에 달라진 금액입니다.',
    added: '나머지 변동입니다. 새로 넣거나 뺀 돈, 나중에 입력하거나 고친 기록이 여기에 들어갑니다.',
    return:
      '운용한 금액에 대한 시세 손익과 환율 손익의 비율입니다. 일별 또는 월별 수익률을 복리로 이어 계산하므로 입금이나 출금의 영향을 받지 않습니다.',
  },
  chart: {
    totals: '순자산과 투자 원금',
    changes: '증감 요인',
    previous: '이전 기록',
    next: '다음 기록',
    clear: '선택 해제',
  },
  summary: {
    title: '기간 요약',
    start: '시작',
    end: '종료',
    return: '입출금 제외 수익률',
    best: { daily: '수익률 최고일', monthly: '수익률 최고월' },
    worst: { daily: '수익률 최저일', monthly: '수익률 최저월' },
  },
  step: {
    first: '첫 기록이라 비교할 이전 값이 없습니다.',
    movers: '시세 영향이 큰 종목',
    transactions: '거래 내역',
    allTransactions: '{{total}}건 모두 보기',
    noTransactions: '이 기간에는 거래가 없습니다.',
    unpriced: '{{symbols}}: 시작이나 끝의 시세 또는 환율이 없어 변동을 입출금으로 계산했습니다.',
  },
  estimate: {
    switch: '거래 내역으로 추정',
    hint: '기록이 없는 날을 거래 내역과 과거 시세로 채웁니다. 점선으로 표시하며 저장하지 않습니다.',
    atCost: '시세가 없는 기간은 매입가로 계산했습니다: {{symbols}}',
    missingRates: '{{currencies}} 환율이 없는 날은 추정에서 뺐습니다.',
    importPrices: '과거 시세 가져오기',
    importRates: '과거 환율 가져오기',
    failed: '과거 시세를 불러오지 못해 추정할 수 없습니다.',
  },
  starting: {
    title: '오늘부터 기록합니다',
    daily: '앱을 연 날마다 순자산을 기록합니다. 변동은 둘째 날부터 표시됩니다.',
    monthly: '각 달의 마지막 기록이 그달의 값입니다. 변동은 둘째 달부터 표시됩니다.',
  },
  empty: {
    title: '아직 보여 드릴 기록이 없습니다',
    message: '계좌와 자산을 추가해 보세요. 순자산 변동을 입출금, 시세, 환율로 나눠 보여 드립니다.',
  },
  atLatestRate: '기준 통화를 바꾸기 전의 일부 기록은 그날의 환율이 없어 최신 환율로 환산했습니다.',
  incomplete: '기록을 불러오지 못해 이 기기에 있는 기록만 표시합니다.',
  andMore: '{{names}} 외 {{more}}개',
  table: {
    title: '상세 수치',
    date: '날짜',
    return: '수익률',
    export: 'CSV 내보내기',
    hint: '옆으로 밀면 증감 요인과 수익률을 볼 수 있습니다.',
    showMore: '더 보기',
  },
};
