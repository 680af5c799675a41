rules_version = '2';

// Whatever no rule allows is denied: syncKeys, purchases, accountDeletions and every delete.
service cloud.firestore {
  match /databases/{database}/documents/users/{uid} {
    function isOwner() {
      return request.auth != null && request.auth.uid == uid;
    }

    // Deleting the account removes this document, so a token that is still valid cannot write.
    function isEntitled() {
      let entitlement =
        get(/databases/$(database)/documents/users/$(uid)/entitlement/current).data;
      return entitlement.isPro == true && entitlement.expiresAt > request.time;
    }

    // Only Cloud Functions write the entitlement.
    match /entitlement/current {
      allow get: if isOwner();
    }

    match /{recordType}/{documentId} {
      function isKnownRecordType() {
        return recordType in [
          'episodes', 'earChecks', 'dailyLogs', 'hearingTests', 'treatments', 'medications',
          'doseEvents', 'weatherSamples', 'healthSamples', 'questions', 'milestones', 'preferences'
        ];
      }

      // Reading a missing field is an error, which denies the request.
      function isValidDocument(data) {
        return documentId.matches('[0-9a-f]{64}')
          && data.keys().hasOnly(['updatedAt', 'syncedAt', 'schemaVersion', 'nonce', 'ciphertext'])
          && data.updatedAt is int
          && data.syncedAt == request.time
          && data.schemaVersion is int
          && data.nonce is bytes && data.nonce.size() == 24
          && data.ciphertext is bytes && data.ciphertext.size() <= 32768;
      }

      function canWrite() {
        return isOwner() && isKnownRecordType() && isValidDocument(request.resource.data)
          && isEntitled();
      }

      allow read: if isOwner() && isKnownRecordType();
      allow create: if canWrite();
      allow update: if canWrite()
        && request.resource.data.updatedAt > resource.data.updatedAt
        && request.resource.data.schemaVersion >= resource.data.schemaVersion;
    }
  }
}
