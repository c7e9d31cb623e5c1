export const SAMPLE_PASSWORD = 'seatglow-dev';

export const SAMPLE_LOGINS = [
  {
    login: 'parent',
    who: 'Hana Lee, parent of Minjun (Riverside, badge 0001) and Seoyeon (Hillside)',
  },
  { login: 'student', who: 'Minjun Kim, student at Riverside' },
  { login: 'teacher', who: "Jiho Park, Minjun's homeroom teacher" },
  { login: 'manager', who: 'Eunji Han, manager of Riverside' },
  { login: 'hillside', who: 'Taeho Moon, manager of Hillside' },
];

const GIVEN =
  'Doyun Haeun Siwoo Sua Yejun Jiwoo Hayoon Juwon Chaewon Eunwoo Yuna Gunwoo Soyul Hyunwoo Dain Woojin Arin'.split(
    ' ',
  );
const FAMILY = 'Choi Jung Lim Yoon Kang Cho Jang Shin Oh Seo Kwon'.split(' ');

export const studentName = (index: number) =>
  `${GIVEN[index % GIVEN.length]} ${FAMILY[index % FAMILY.length]}`;
