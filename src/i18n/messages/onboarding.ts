export const onboardingMessages = {
  ar: {
    welcome: {
      tagline: 'رفيقك في الصلاة والذكر والمحاسبة',
      meaning: 'الدِّيمة: مطر هادئ يدوم.',
      privacy: 'يعمل دون اتصال، بلا إعلانات ولا تتبّع.',
    },
    location: {
      title: 'أين تصلّي؟',
      message: 'نحتاج إلى موقعك لحساب مواقيت الصلاة واتجاه القبلة.',
      privacy: 'يجري الحساب على هاتفك، ولا نرسل موقعك إلى أحد.',
      manual: 'اختر المدينة بنفسك',
    },
    confirm: {
      title: 'هل هذه مدينتك؟',
      city: 'اختر مدينة أخرى',
      footer: 'اخترنا الطريقة الشائعة في بلدك. قارن المواقيت بمسجدك، ولك أن تعدّلها متى شئت.',
    },
  },
  en: {
    welcome: {
      tagline: 'A steady companion for prayer and remembrance',
      meaning: 'Quiet rain that keeps falling.',
      privacy: 'Works offline. No ads, no tracking.',
    },
    location: {
      title: 'Where do you pray?',
      message: 'Deemah needs your location to work out prayer times and the Qibla.',
      privacy: 'It calculates them on your phone and sends your location to no one.',
      manual: 'Choose a city',
    },
    confirm: {
      title: 'Is this your city?',
      city: 'Choose another city',
      footer:
        'This is the usual method in your country. Compare the times with your mosque; you can adjust them later.',
    },
  },
};
