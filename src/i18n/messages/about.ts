export const aboutMessages = {
  ar: {
    title: 'عن ديمة',
    version: 'الإصدار {{version}}',
    name: 'الدِّيمة مطر هادئ يدوم، وبها وصفت عائشة رضي الله عنها عمل النبي ﷺ (صحيح البخاري {{hadithNumber}}).',
    privacy: {
      title: 'خصوصيتك',
      body: 'لا إعلانات في ديمة ولا تتبّع ولا تحليلات. تبقى سجلاتك وموقعك على هاتفك، ولا تدخل في نسخه الاحتياطي التلقائي؛ فصدّر نسخة من الإعدادات قبل أن تغيّر هاتفك.\n\nلا يتصل التطبيق بالإنترنت ما لم تستخدم حسابًا. وقد تستعين خدمة الموقع في هاتفك بالشبكة لتحديد مكانك، بحسب إعداداته.',
    },
    account: {
      title: 'إن استخدمت حساب الرفقاء',
      body: 'يُحفظ في خدمة Firebase من Google بريدك واسم المستخدم ولغتك ومنطقتك الزمنية ورمز إشعارات هاتفك، ورفقاؤك ورسائلك وتحدياتك، وما تختار مشاركته من صلواتك. أما المحاسبة والختمة والموقع وأيام العذر فلا تُرسل أبدًا.\n\nتمرّ إشعارات الرفقاء بخدمة Apple أو Google. وإذا انقطع الاتصال بالخادم فقد يختبر التطبيق الشبكة بطلب إلى Google لا يحمل شيئًا من بياناتك.',
    },
    content: {
      title: 'الأذكار والأعمال',
      body: 'طوبقت الآيات آليًا بنص المصحف، وطوبق كل نص منقول عن الكتب الستة بمصدره ورقمه ودرجته واسم من حكم عليه. وما كان من غيرها فقد نبّهنا عليه في موضعه.\n\nالترجمات والعناوين وعبارات الفضل والنصائح كتبها نموذج ذكاء اصطناعي، ثم قرأها نموذج قراءة ثانية مع التشكيل والأعداد. لم يراجعها عالم، فارجع فيما أشكل عليك إلى المصدر المذكور وإلى أهل العلم.',
    },
    times: {
      title: 'المواقيت والتقويم',
      body: 'تُحسب المواقيت فلكيًا على هاتفك، وقد تخالف تقويم مسجدك بدقائق. والتاريخ الهجري بحسب تقويم أم القرى، وقد يخالف الرؤية في بلدك.',
    },
    credits: {
      title: 'المصادر والتراخيص',
      quran: 'نص القرآن الكريم',
      pages: 'صفحات مصحف المدينة',
      cities: 'المدن',
      times: 'حساب المواقيت',
      fonts: 'الخطوط',
      icons: 'الرموز',
    },
  },
  en: {
    title: 'About Deemah',
    version: 'Version {{version}}',
    name: 'Deemah is quiet rain that keeps falling. It is the word Aisha used for the constancy of the Prophet’s ﷺ deeds (Sahih al-Bukhari {{hadithNumber}}).',
    privacy: {
      title: 'Your privacy',
      body: 'Deemah has no ads, tracking or analytics. Your records and location stay on this phone and are left out of its automatic backup, so export a copy from Settings before you change phones.\n\nWithout an account, the app does not connect to the internet. Your phone’s own location service may use the network to find you, as its settings allow.',
    },
    account: {
      title: 'If you use a companions account',
      body: 'Google’s Firebase holds your e-mail address, username, language, time zone, this phone’s notification token, your companions, messages and challenges, and the prayers you choose to share. Muhasaba, khatma, location and excused days are never sent.\n\nCompanions’ notifications pass through Apple or Google. If the server cannot be reached, the app may test the connection with a request to Google that carries none of your data.',
    },
    content: {
      title: 'Adhkar and deeds',
      body: 'Quran verses were machine-checked against the Quran text, and each quotation from the six hadith books against its source, number, grade and grader. Anything from another book is marked where it appears.\n\nTranslations, titles, virtues and advice are model-written, and a model read them a second time along with the vowel marks and counts. No scholar has reviewed them. When in doubt, go to the cited source and to people of knowledge.',
    },
    times: {
      title: 'Times and calendar',
      body: 'Prayer times are calculated on your phone and can differ from your mosque’s by a few minutes. Hijri dates follow the Umm al-Qura calendar and can differ from the moon sighting in your country.',
    },
    credits: {
      title: 'Credits and licences',
      quran: 'Quran text',
      pages: 'Madinah mushaf pages',
      cities: 'Cities',
      times: 'Prayer-time calculation',
      fonts: 'Typefaces',
      icons: 'Icons',
    },
  },
};
