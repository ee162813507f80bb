rules_version = '2';

// Whatever is not allowed here is denied. The scoring function writes with the
// Admin SDK, to which rules do not apply.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    match /entitlements/{uid} {
      allow get: if isOwner(uid);
    }

    match /users/{uid}/results/{examId} {
      allow read, delete: if isOwner(uid);
    }
  }
}
