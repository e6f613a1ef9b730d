export const backupMessages = {
  ar: {
    title: 'بياناتك',
    footer: 'سجلاتك على هذا الهاتف وحده. صدّر نسخة منها قبل تغيير الهاتف أو حذف التطبيق.',
    export: {
      title: 'تصدير نسخة احتياطية',
      message:
        'ملف واحد فيه صلواتك وأذكارك وختماتك وأيام العذر وموقعك وإعداداتك. الملف غير مشفّر، فاحفظه حيث لا يطّلع عليه غيرك.',
      includeMuhasaba: 'تضمين المحاسبة',
      includeMuhasabaHint: 'عهودك وأعمالك ومراجعاتك. من دونها لن تنتقل إلى هاتف جديد.',
      action: 'تصدير',
      failures: {
        unread: 'تعذّرت قراءة بعض سجلاتك، فلم نصدّر نسخة ناقصة. أعد المحاولة.',
        notShared: 'تعذّر إنشاء الملف أو مشاركته. تأكد من وجود مساحة في هاتفك ثم أعد المحاولة.',
      },
    },
    import: {
      title: 'استيراد نسخة احتياطية',
      checking: 'جارٍ فحص الملف…',
      merging: 'جارٍ دمج السجلات… {{percent}}',
      exportedOn: 'نسخة بتاريخ {{date}}',
      note: 'تُضاف هذه السجلات إلى ما في هاتفك. وإن وُجد سجل في الاثنين بقي الأحدث، وكذلك الإعدادات والمدينة.',
      noRecords: 'لا شيء',
      action: 'دمج السجلات',
      done: 'دُمجت النسخة مع سجلاتك.',
      unchanged: 'لم يتغيّر شيء في هاتفك',
      sections: {
        prayerLogs: 'الصلوات',
        excusedPeriods: 'مدد العذر',
        dhikrSessions: 'أوراد الأذكار',
        khatmaPlans: 'الختمات',
        pageEntries: 'القراءات',
        covenants: 'العهود',
        deedEntries: 'الأعمال',
        weeklyReviews: 'مراجعات الجمعة',
      },
      errors: {
        tooLarge: 'حجم الملف يتجاوز {{maxMegabytes}} ميغابايت، وهو أقصى ما نستورده.',
        unreadable: 'تعذّرت قراءة الملف. نزّله إلى هاتفك أولًا، وتأكد أنه النسخة التي صدّرتها.',
        notJson: 'الملف ناقص أو تالف أو ليس نسخة احتياطية. انسخه مرة أخرى، أو صدّر نسخة جديدة.',
        otherApp: 'هذا الملف ليس نسخة احتياطية من ديمة.',
        newerVersion: 'صُدّرت هذه النسخة من إصدار أحدث من ديمة. حدّث التطبيق ثم أعد المحاولة.',
        invalidDate: 'في الملف تاريخ غير صحيح، وموضعه: {{path}}',
        invalidField: 'في الملف قيمة ناقصة أو غير صحيحة، وموضعها: {{path}}',
        instantInSeconds:
          'في الملف وقت مكتوب بالثواني بدل الملّي ثانية. استورد النسخة كما صدّرتها ديمة. موضعه: {{path}}',
      },
      failures: {
        unread: 'تعذّرت قراءة بعض سجلاتك الحالية، فلم نغيّر شيئًا. أعد المحاولة.',
        unsaved: 'لم يكتمل الحفظ، ولم يضِع شيء. أفرغ بعض المساحة في هاتفك ثم أعد الدمج.',
      },
    },
    erase: {
      title: 'مسح كل البيانات المحلية',
      message:
        'تُحذف من هذا الهاتف سجلاتك وإعداداتك كلها، وتُلغى التنبيهات وتُفرَّغ أدوات الشاشة الرئيسية، ولا رجعة في ذلك. وإن كان لك حساب رفقاء فسيُسجَّل خروجك منه دون حذفه.',
      action: 'امسح كل شيء',
      failure: 'تعذّر مسح البيانات. أعد المحاولة.',
    },
  },
  en: {
    title: 'Your data',
    footer:
      'Your records exist only on this phone. Export a backup before you change phones or remove the app.',
    export: {
      title: 'Export a backup',
      message:
        'One file with your prayers, adhkar, khatmas, excused days, location and settings. It is not encrypted, so keep it where only you can open it.',
      includeMuhasaba: 'Include muhasaba',
      includeMuhasabaHint: 'Covenants, deeds and reviews. Without this they will not reach a new phone.',
      action: 'Export',
      failures: {
        unread: 'Some of your records could not be read, so no incomplete backup was made. Try again.',
        notShared:
          'The file could not be created or shared. Check that your phone has free space and try again.',
      },
    },
    import: {
      title: 'Import a backup',
      checking: 'Checking the file…',
      merging: 'Merging your records… {{percent}}',
      exportedOn: 'Backup from {{date}}',
      note: 'These are added to what is on this phone. Where both have the same record, the newer is kept, as with your settings and city.',
      noRecords: 'None',
      action: 'Merge records',
      done: 'The backup was merged with your records.',
      unchanged: 'Nothing on this phone was changed',
      sections: {
        prayerLogs: 'Prayers',
        excusedPeriods: 'Excused periods',
        dhikrSessions: 'Adhkar sets',
        khatmaPlans: 'Khatmas',
        pageEntries: 'Readings',
        covenants: 'Covenants',
        deedEntries: 'Deeds',
        weeklyReviews: 'Friday reviews',
      },
      errors: {
        tooLarge: 'The file is larger than {{maxMegabytes}} MB, the most that Deemah imports.',
        unreadable:
          'The file could not be read. Download it to this phone first, and check that it is the one you exported.',
        notJson: 'The file is incomplete, damaged or not a backup. Copy it again, or export a new one.',
        otherApp: 'This file is not a Deemah backup.',
        newerVersion: 'This backup comes from a newer version of Deemah. Update the app and try again.',
        invalidDate: 'The file has an invalid date at {{path}}',
        invalidField: 'The file has a missing or invalid value at {{path}}',
        instantInSeconds:
          'The file has a time in seconds instead of milliseconds, at {{path}}. Import the backup as Deemah exported it.',
      },
      failures: {
        unread: 'Some of your current records could not be read, so nothing was changed. Try again.',
        unsaved: 'Saving did not finish, and nothing is lost. Free some space and merge again.',
      },
    },
    erase: {
      title: 'Erase all local data',
      message:
        'This removes all your records and settings from this phone, and clears alerts and widgets. It cannot be undone. A companions account is signed out, not deleted.',
      action: 'Erase everything',
      failure: 'The data could not be erased. Try again.',
    },
  },
};
