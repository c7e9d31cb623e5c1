rules_version = '2';

// Whatever is not allowed here is denied. The server writes through the Admin
// SDK, which these rules do not bind.
service cloud.firestore {
  match /databases/{database}/documents {
    // A token lives for an hour, so access is read from the caller's own document.
    function me() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isMember() {
      return request.auth != null
        && me().active
        && me().login != null
        && request.auth.token.auth_time >= me().validSince;
    }

    function isSelf(userId) {
      return isMember() && request.auth.uid == userId;
    }

    function belongsTo(branchId) {
      return isMember() && branchId in me().branchIds;
    }

    function teachesAt(branchId) {
      return isMember() && me().role == 'teacher' && me().branchId == branchId;
    }

    function isFamilyOf(studentId) {
      return isMember() && studentId in me().studentIds;
    }

    function maySeeStudentRecord() {
      return isFamilyOf(resource.data.studentId) || teachesAt(resource.data.branchId);
    }

    match /users/{userId} {
      allow read: if isSelf(userId)
        || (teachesAt(me().branchId) && me().branchId in resource.data.branchIds);
    }

    match /parentLinks/{linkId} {
      allow read: if isSelf(resource.data.parentId)
        || isSelf(resource.data.studentId)
        || teachesAt(resource.data.branchId);
    }

    match /invitations/{code} {
      allow read: if isSelf(resource.data.issuedBy);
    }

    match /branches/{branchId} {
      allow get: if belongsTo(branchId);
    }

    match /students/{studentId} {
      allow read: if isFamilyOf(studentId) || teachesAt(resource.data.branchId);
    }

    match /seats/{seatId} {
      allow read: if teachesAt(resource.data.branchId);
    }

    match /terminals/{terminalId} {
      allow read: if teachesAt(resource.data.branchId) && me().manager;
    }

    match /terminalEvents/{eventId} {
      allow read: if teachesAt(resource.data.branchId);
    }

    match /attendanceSessions/{sessionId} {
      allow read: if maySeeStudentRecord();
    }

    match /dailyStats/{statId} {
      allow read: if maySeeStudentRecord();
    }
  }
}
