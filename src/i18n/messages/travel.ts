export const travelMessages = {
  ar: {
    title: 'هل نحدّث المواقيت بحسب {{city}}؟',
    titleUnnamed: 'هل نحدّث المواقيت بحسب موقعك الحالي؟',
    message: 'ما زالت المواقيت بحسب {{city}}.',
    messageUnnamed: 'ما زالت المواقيت بحسب موقعك السابق.',
    usualMethod: 'طريقة الحساب الشائعة هنا: «{{method}}».',
    update: 'تحديث',
    updateWithMethod: 'تحديث بهذه الطريقة',
    dismiss: 'تجاهل',
    updated: 'صارت المواقيت بحسب موقعك الحالي',
  },
  en: {
    title: 'Update times for {{city}}?',
    titleUnnamed: 'Update times for your current location?',
    message: 'Prayer times are still set for {{city}}.',
    messageUnnamed: 'Prayer times are still set for your previous location.',
    usualMethod: 'The usual method here is “{{method}}”.',
    update: 'Update',
    updateWithMethod: 'Update with method',
    dismiss: 'Dismiss',
    updated: 'Prayer times updated for where you are',
  },
};
