import type { SERVER_MESSAGES } from '@fire/core';
import type { Translation } from '../../translation';

export const server: Translation<typeof SERVER_MESSAGES> = {
  notSignedIn: '다시 로그인해 주세요.',
  wrongCredentials: '이메일 또는 비밀번호가 올바르지 않습니다.',
  wrongPassword: '현재 비밀번호와 다릅니다.',
  emailTaken: '이 이메일로는 가입할 수 없습니다. 본인 이메일이라면 로그인해 주세요.',
  signUpClosed: '이 서버는 신규 가입을 받지 않습니다.',
  tooManyAttempts: '시도 횟수가 너무 많습니다. {{seconds}}초 뒤에 다시 시도해 주세요.',
  dataDeleted: '이 변경을 한 뒤에 데이터가 삭제되었습니다.',
  idDiffers: '이 기록은 내용에 따라 ID가 {{id}}(으)로 정해집니다.',
  tooManySymbols: '한 번에 최대 {{max}}개 종목까지 조회할 수 있습니다.',
  tlsRequired: '이 서버는 https로만 접속할 수 있습니다.',
  notFound: '찾을 수 없습니다.',
  noRate: '{{base}}/{{quote}} 환율 정보가 없습니다.',
  malformedJson: '요청 본문이 올바른 JSON이 아닙니다.',
  badRequest: '요청을 읽을 수 없습니다: {{reason}}',
  bodyTooLarge: '요청이 {{megabytes}}MB 한도를 넘습니다.',
  serverError: '서버에 문제가 생겼습니다. 잠시 뒤 다시 시도해 주세요.',
};
