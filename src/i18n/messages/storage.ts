export const storageMessages = {
  ar: {
    unsaved: 'تعذّر حفظ آخر تغييراتك. أفرغ بعض المساحة في هاتفك وأبقِ التطبيق مفتوحًا، وسنعيد المحاولة.',
    unread: 'تعذّرت قراءة بعض سجلاتك، ولم يُحذف منها شيء.',
    quarantined: 'وجدنا جزءًا تالفًا من بياناتك فعزلناه دون حذفه. بقية سجلاتك سليمة.',
    acknowledge: 'حسنًا',
    loadFailedTitle: 'تعذّر فتح سجلاتك',
    loadFailedMessage: 'لم يُحذف منها شيء. أعد المحاولة، فإن تكرر ذلك فأعد تشغيل هاتفك.',
  },
  en: {
    unsaved:
      'Your latest changes could not be saved. Free some space and keep Deemah open; it will keep trying.',
    unread: 'Some of your records could not be read. Nothing has been deleted.',
    quarantined:
      'Part of your data was damaged and has been set aside, not deleted. Your other records are intact.',
    acknowledge: 'OK',
    loadFailedTitle: 'Your records could not be opened',
    loadFailedMessage: 'Nothing has been deleted. Try again, and restart your phone if this keeps happening.',
  },
};
