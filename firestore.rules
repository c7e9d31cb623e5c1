rules_version = '2';

// Whatever is not allowed here is denied. The server writes through the Admin
// SDK, which these rules do not bind.
service cloud.firestore {
  match /databases/{database}/documents {
    // A token lives for an hour, so access is read from the caller's own document.
    function me() {
      return user(request.auth.uid);
    }

    function user(userId) {
      return get(/databases/$(database)/documents/users/$(userId)).data;
    }

    function isJoined(member) {
      return member.active && member.login != null;
    }

    function isCurrent(caller) {
      return isJoined(caller) && request.auth.token.auth_time >= caller.validSince;
    }

    function isMember() {
      return request.auth != null && isCurrent(me());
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

    // Lets a member learn whether a write of theirs arrived.
    function isMissing() {
      return isMember() && resource == null;
    }

    function hasFields(data, names) {
      return data.keys().hasAll(names) && data.keys().hasOnly(names);
    }

    function isText(value, max) {
      return value is string && value.size() > 0 && value.size() <= max;
    }

    function isAttachment(file) {
      return hasFields(file, ['key', 'name', 'mime', 'sizeBytes'])
        && file.key.matches('[\\w-]{16,200}')
        && isText(file.name, 200)
        && file.mime.matches('image/[\\w.+-]{1,40}|application/(pdf|msword|x-hwp|hwp[+]zip|vnd[.]ms-(excel|powerpoint)|vnd[.]openxmlformats-officedocument[.](wordprocessingml[.]document|spreadsheetml[.]sheet|presentationml[.]presentation))')
        && file.sizeBytes is int
        && file.sizeBytes > 0
        && file.sizeBytes <= 20 * 1024 * 1024;
    }

    function sidesOf(caller) {
      return caller.role == 'teacher'
        ? [request.auth.uid, 'desk:' + caller.branchId]
        : [request.auth.uid];
    }

    // A room's id is its two sides, so this needs no look-up.
    function isInRoom(roomId) {
      let caller = me();
      return isCurrent(caller) && roomId.split('_').hasAny(sidesOf(caller));
    }

    function roomExists(roomId) {
      return exists(/databases/$(database)/documents/chatRooms/$(roomId));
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
      allow get: if belongsTo(branchId) || (isMember() && branchId in me().formerBranchIds);
    }

    match /students/{studentId} {
      allow get: if isMissing();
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

    match /sessionRequests/{requestId} {
      allow read: if maySeeStudentRecord();
    }

    match /mealMenus/{menuId} {
      allow read: if belongsTo(resource.data.branchId);
    }

    match /mealOrders/{orderId} {
      allow read: if maySeeStudentRecord();
    }

    match /announcements/{announcementId} {
      function hasAttachment(files, index) {
        return files.size() <= index || isAttachment(files[index]);
      }

      function isOwn(data) {
        return isSelf(data.authorId) && teachesAt(data.branchId);
      }

      function isWellFormed(data) {
        return hasFields(data, ['branchId', 'authorId', 'authorName', 'title', 'body', 'pinned', 'attachments', 'publishedAt', 'editedAt'])
          && isText(data.title, 100)
          && isText(data.body, 5000)
          && data.pinned is bool
          && data.attachments is list
          && data.attachments.size() <= 5
          && hasAttachment(data.attachments, 0)
          && hasAttachment(data.attachments, 1)
          && hasAttachment(data.attachments, 2)
          && hasAttachment(data.attachments, 3)
          && hasAttachment(data.attachments, 4);
      }

      allow get: if isMissing();
      allow read: if belongsTo(resource.data.branchId);
      allow create: if isOwn(request.resource.data)
        && isWellFormed(request.resource.data)
        && request.resource.data.authorName == me().name
        && request.resource.data.publishedAt == request.time
        && request.resource.data.editedAt == null
        && announcementId.matches('[A-Za-z0-9]{1,40}');
      allow update: if isOwn(resource.data)
        && isWellFormed(request.resource.data)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['title', 'body', 'pinned', 'attachments', 'editedAt'])
        && request.resource.data.editedAt == request.time;
      allow delete: if isOwn(resource.data);
    }

    match /announcementMarks/{userId} {
      allow get: if isSelf(userId);
      allow create, update: if isSelf(userId)
        && hasFields(request.resource.data, ['readIds'])
        && request.resource.data.readIds.size() <= 200
        && request.resource.data.readIds.join(',').size() <= 200 * 41;
    }

    match /chatRooms/{roomId} {
      allow get: if isInRoom(roomId);
      allow list: if isMember()
        && (resource.data.memberIds.hasAny(sidesOf(me())) || request.auth.uid in resource.data.unreadBy);
    }

    match /messages/{messageId} {
      function usesDesk(member, deskId) {
        return isJoined(member) && deskId.split(':')[1] in member.branchIds;
      }

      function reaches(one, other, otherId) {
        return one.role == 'teacher' ? one.branchId in other.branchIds : otherId in one.studentIds;
      }

      function mayChat(caller, other, otherId) {
        return isJoined(other)
          && (reaches(caller, other, otherId) || reaches(other, caller, request.auth.uid));
      }

      function isOpen(caller, roomId, sideId) {
        let otherId = roomId.split('_').removeAll([sideId])[0];
        return sideId.matches('desk:.*') ? usesDesk(user(otherId), sideId)
          : otherId.matches('desk:.*') ? usesDesk(caller, otherId)
          : mayChat(caller, user(otherId), otherId);
      }

      function maySend(data) {
        let caller = me();
        return isCurrent(caller)
          && data.senderId == request.auth.uid
          && hasFields(data, ['roomId', 'senderId', 'senderName', 'sideId', 'text', 'attachment', 'sentAt', 'readAt'])
          && data.senderName == caller.name
          && data.sentAt == request.time
          && data.readAt == null
          && (data.text != null || data.attachment != null)
          && (data.text == null || isText(data.text, 2000))
          && (data.attachment == null || isAttachment(data.attachment))
          && data.sideId in sidesOf(caller)
          && data.sideId in data.roomId.split('_')
          && roomExists(data.roomId)
          && isOpen(caller, data.roomId, data.sideId);
      }

      allow get: if isMissing();
      allow read: if isInRoom(resource.data.roomId);
      allow create: if maySend(request.resource.data);
    }

    match /readMarks/{markId} {
      function mayMark(data) {
        return isInRoom(data.roomId)
          && hasFields(data, ['userId', 'roomId', 'upToAt', 'updatedAt'])
          && data.userId == request.auth.uid
          && markId == data.userId + '_' + data.roomId
          && data.upToAt <= request.time
          && data.updatedAt == request.time;
      }

      allow create: if mayMark(request.resource.data) && roomExists(request.resource.data.roomId);
      allow update: if mayMark(request.resource.data)
        && request.resource.data.upToAt >= resource.data.upToAt;
    }

    match /deviceTokens/{tokenId} {
      function mayRegister(data) {
        return isSelf(data.userId)
          && hasFields(data, ['userId', 'token', 'platform', 'language', 'updatedAt'])
          && data.token.matches('[A-Za-z0-9]{16,200}')
          && tokenId == data.userId + '_' + data.token
          && isText(data.platform, 20)
          && data.language in ['en', 'ko']
          && data.updatedAt == request.time;
      }

      allow create, update: if mayRegister(request.resource.data);
      allow delete: if isSelf(tokenId.split('_')[0]);
    }

    match /notificationPrefs/{userId} {
      allow get: if isSelf(userId);
      allow create, update: if isSelf(userId)
        && hasFields(request.resource.data, ['attendance', 'announcements', 'chat', 'payments', 'mentoring'])
        && request.resource.data.values().hasOnly([true, false]);
    }
  }
}
