import type { DEVICE_MESSAGES } from '@fire/core';
import type { Translation } from '../../translation';

export const device: Translation<typeof DEVICE_MESSAGES> = {
  unreachable: '서버에 연결할 수 없습니다. 인터넷 연결과 서버 주소를 확인해 주세요.',
  deviceFull: '기기에 저장 공간이 없어 저장하지 못했습니다. 공간을 확보한 뒤 다시 시도해 주세요.',
  notAnAddress: 'https://fire.example.com 형식의 주소를 입력해 주세요.',
  insecureAddress: 'https:// 주소를 사용해 주세요. http는 이 기기 자체에만 쓸 수 있습니다.',
  unknownAnswer: '서버의 응답을 이해할 수 없습니다({{status}}). 서버 주소를 확인해 주세요.',
  newerStorage: '이 기기에서 더 새로운 버전의 앱을 사용한 적이 있습니다. 앱을 업데이트해 주세요.',
  changedWhileOpen: '편집하는 동안 다른 기기에서 내용이 바뀌었습니다. 다시 저장하면 지금 내용으로 덮어씁니다.',
  damagedEdit: '이 기기에 저장된 변경 사항이 손상되어 전송할 수 없습니다. 빠진 내용이 있다면 다시 입력해 주세요.',
  alreadyResolved: '이미 수정했거나 삭제한 변경 사항입니다.',
  unexpected: '문제가 생겼습니다. 다시 시도해 주세요.',
};
