export const widgetsMessages = {
  ar: {
    title: '{{prayer}} بعد',
    summary: '{{prayer}} عند {{time}}',
    begunTitle: 'حان وقت صلاة {{prayer}}',
    placeholder: 'افتح ديمة لعرض مواقيت الصلاة',
    shortPlaceholder: 'افتح ديمة',
    liveCountdown: 'العدّ التنازلي للصلاة',
  },
  en: {
    title: '{{prayer}} in',
    summary: '{{prayer}} at {{time}}',
    begunTitle: '{{prayer}} has begun',
    placeholder: 'Open Deemah to see prayer times',
    shortPlaceholder: 'Open Deemah',
    liveCountdown: 'Live countdown',
  },
};
