rules_version = '2';

// Everything that is not allowed here is denied, including usernames, pairCodes, rateLimits, signInCodes
// and deletions. Every write rule lists its keys, so no client can add a field such as a role.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isListedIn(userIds) {
      return request.auth != null && request.auth.uid in userIds;
    }

    function getProfilePath() {
      return /databases/$(database)/documents/profiles/$(request.auth.uid);
    }

    // A deleted user's ID token stays valid for up to an hour, so every write requires the profile.
    function isUserWithProfile(userId) {
      return isUser(userId) && exists(getProfilePath());
    }

    function isCompanionOf(userId) {
      let id = request.auth.uid < userId ? request.auth.uid + '_' + userId : userId + '_' + request.auth.uid;
      return get(/databases/$(database)/documents/companionships/$(id)).data.state == 'accepted';
    }

    function hasExactKeys(keys) {
      return request.resource.data.keys().hasAll(keys) && request.resource.data.keys().hasOnly(keys);
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    // Counts code points, as the schemas in contract/ do. `size()` counts an emoji twice.
    function isText(value, minLength, maxLength) {
      return value is string && value.matches('(?s).{' + string(minLength) + ',' + string(maxLength) + '}');
    }

    function isPushToken(value) {
      return value == null || (value is string && value.size() > 0 && value.size() <= 4096);
    }

    match /profiles/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && changesOnly(['visibility', 'pushToken', 'language', 'timeZone'])
        && request.resource.data.visibility in ['all', 'prayedOnly', 'none']
        && request.resource.data.language in ['ar', 'en']
        && request.resource.data.timeZone.matches('[A-Za-z0-9_+/-]{1,64}')
        && isPushToken(request.resource.data.pushToken);
    }

    match /sharedPrayers/{rowId} {
      function isStatusShared(status) {
        let visibility = get(getProfilePath()).data.visibility;
        return (status in ['mosque', 'home'] && visibility in ['all', 'prayedOnly'])
          || (status == 'missed' && visibility == 'all');
      }

      function isValidRow(row) {
        return hasExactKeys(['userId', 'date', 'prayer', 'status'])
          && rowId == row.userId + '_' + row.date + '_' + row.prayer
          && row.date.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
          && row.prayer in ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'];
      }

      // Visibility is enforced on writes and by deleting rows. In a read rule it would end listeners.
      allow read: if request.auth != null
        && (isUser(resource.data.userId) || isCompanionOf(resource.data.userId));
      allow create, update: if isUser(request.resource.data.userId)
        && isValidRow(request.resource.data)
        && isStatusShared(request.resource.data.status);
      // The id authorizes deletion, so that deleting a missing row succeeds.
      allow delete: if isUserWithProfile(rowId.split('_')[0]);
    }

    match /companionships/{companionshipId} {
      allow read: if isListedIn(resource.data.userIds);
      allow update: if isUserWithProfile(resource.data.addressee)
        && resource.data.state == 'pending'
        && changesOnly(['state', 'stateChangedAt'])
        && request.resource.data.state in ['accepted', 'declined']
        && request.resource.data.stateChangedAt == request.time;
    }

    match /messages/{messageId} {
      function isValidDua(message) {
        return hasExactKeys(['from', 'to', 'type', 'presetId', 'note', 'sentAt'])
          && message.type == 'dua'
          && message.presetId in ['acceptance', 'steadfastness', 'ease', 'blessing', 'forgiveness', 'wellbeing']
          && isText(message.note, 0, 140)
          && message.sentAt == request.time;
      }

      allow read: if isUser(resource.data.to);
      allow create: if isUserWithProfile(request.resource.data.from)
        && isValidDua(request.resource.data)
        && isCompanionOf(request.resource.data.to)
        && exists(/databases/$(database)/documents/profiles/$(request.resource.data.to));
    }

    match /challenges/{challengeId} {
      allow read: if isListedIn(resource.data.memberIds);
      allow update: if isUserWithProfile(resource.data.createdBy)
        && changesOnly(['title'])
        && isText(request.resource.data.title, 1, 60);

      match /members/{memberId} {
        allow read: if request.auth != null
          && exists(/databases/$(database)/documents/challenges/$(challengeId)/members/$(request.auth.uid));
      }
    }
  }
}
