export const citationsMessages = {
  ar: {
    quran: 'سورة {{surah}}، {{verses}}',
    hadith: '{{collection}} {{number}}',
    collections: {
      bukhari: 'صحيح البخاري',
      muslim: 'صحيح مسلم',
      abudawud: 'سنن أبي داود',
      tirmidhi: 'جامع الترمذي',
      nasai: 'سنن النسائي',
      ibnmajah: 'سنن ابن ماجه',
    },
    grades: { sahih: 'صححه {{grader}}', hasan: 'حسّنه {{grader}}' },
    graders: {
      'Al-Albani': 'الألباني',
      'Zubair Ali Zai': 'زبير علي زئي',
      'Shuaib Al Arnaut': 'شعيب الأرناؤوط',
    },
    disputed: 'اختلف المحدّثون في درجته، وضعّفه بعضهم.',
    outsideCorpus: 'من خارج الكتب الستة، ولم يُطابَق نصه آليًا.',
  },
  en: {
    quran: 'Quran, {{surah}} {{surahNumber}}:{{verses}}',
    hadith: '{{collection}} {{number}}',
    collections: {
      bukhari: 'Sahih al-Bukhari',
      muslim: 'Sahih Muslim',
      abudawud: 'Sunan Abi Dawud',
      tirmidhi: 'Jami‘ at-Tirmidhi',
      nasai: 'Sunan an-Nasa’i',
      ibnmajah: 'Sunan Ibn Majah',
    },
    grades: { sahih: 'Graded sahih by {{grader}}', hasan: 'Graded hasan by {{grader}}' },
    graders: {
      'Al-Albani': 'al-Albani',
      'Zubair Ali Zai': 'Zubair Ali Zai',
      'Shuaib Al Arnaut': 'Shu‘ayb al-Arna’ut',
    },
    disputed: 'Graders differ on this narration; some consider it weak.',
    outsideCorpus: 'From outside the six books; its text was not machine-checked.',
  },
};
