rules_version = '2';

// Clients only read. Every write is a command, which checks ownership and adds an ActivityLog row.
service cloud.firestore {
  match /databases/{database}/documents {
    // The user document is the authority: token claims would outlive a deletion by up to an hour.
    function getCaller() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isSessionValid(user) {
      return request.auth.token.get('grantedAt', request.auth.token.auth_time * 1000) >= user.sessionsValidAfter;
    }

    function isActive() {
      return request.auth != null
        && getCaller().status == 'active'
        && isSessionValid(getCaller())
        && (getCaller().validUntil == null || request.time.toMillis() < getCaller().validUntil);
    }

    function isMember(schoolId) {
      return isActive() && getCaller().schoolId == schoolId;
    }

    function hasRole(schoolId, roles) {
      return isMember(schoolId) && getCaller().role in roles;
    }

    function isAdmin(schoolId) {
      return hasRole(schoolId, ['admin']);
    }

    function isGateStaff(schoolId) {
      return hasRole(schoolId, ['staff', 'admin']);
    }

    function isCommunityMember(schoolId) {
      return hasRole(schoolId, ['master', 'relative', 'staff', 'viewer', 'admin']);
    }

    function isFamilyMember(schoolId, familyId) {
      return hasRole(schoolId, ['master', 'relative']) && getCaller().familyId != null && getCaller().familyId == familyId;
    }

    function isFamilyMaster(schoolId, familyId) {
      return isFamilyMember(schoolId, familyId) && getCaller().role == 'master';
    }

    match /appConfig/public {
      allow get: if true;
    }

    match /users/{userId} {
      // A suspension or deletion ends every session, but its screen needs the document to say why.
      allow get: if request.auth != null && request.auth.uid == userId
        && (resource == null || resource.data.status in ['suspended', 'deleted'] || isSessionValid(resource.data));
      allow read: if isGateStaff(resource.data.schoolId) || isFamilyMember(resource.data.schoolId, resource.data.familyId);
    }

    match /pushMessages/{messageId} {
      allow read: if isActive() && resource.data.userId == request.auth.uid;
    }

    match /schools/{schoolId} {
      allow get: if isMember(schoolId);

      match /families/{familyId} {
        allow read: if isGateStaff(schoolId) || isFamilyMember(schoolId, familyId);
      }

      match /students/{studentId} {
        allow read: if isGateStaff(schoolId) || isFamilyMember(schoolId, resource.data.familyId);
      }

      match /groups/{groupId} {
        allow read: if isCommunityMember(schoolId);
      }

      match /exitSchedules/{exitScheduleId} {
        allow read: if isCommunityMember(schoolId);
      }

      match /islands/{islandId} {
        allow read: if isCommunityMember(schoolId);
      }

      match /notifications/{notificationId} {
        allow read: if isMember(schoolId) && resource.data.userId == request.auth.uid;
      }

      match /activityLogs/{requestId} {
        allow read: if isAdmin(schoolId);
      }

      match /deletionRequests/{userId} {
        allow read: if isAdmin(schoolId) || (isMember(schoolId) && userId == request.auth.uid);
      }

      // Family network

      match /invitations/{invitationId} {
        allow read: if isFamilyMaster(schoolId, resource.data.familyId);
      }

      match /authorizations/{authorizationId} {
        allow read: if isAdmin(schoolId) || isFamilyMember(schoolId, resource.data.familyId);
      }

      match /pickupRequests/{requestId} {
        allow read: if isGateStaff(schoolId) || isFamilyMember(schoolId, resource.data.familyId);
      }

      // Gate

      match /directoryRecords/{recordId} {
        allow read: if isGateStaff(schoolId);
      }

      match /dailyStudentStatuses/{statusId} {
        allow read: if isGateStaff(schoolId) || isFamilyMember(schoolId, resource.data.familyId);
      }

      match /carouselEntries/{entryId} {
        allow read: if hasRole(schoolId, ['staff', 'viewer', 'admin']) || isFamilyMember(schoolId, resource.data.familyId);
      }

      match /accessEvents/{eventId} {
        allow read: if isGateStaff(schoolId) || isFamilyMaster(schoolId, resource.data.familyId);
      }

      match /exitValidations/{validationId} {
        allow read: if isGateStaff(schoolId) || isFamilyMaster(schoolId, resource.data.familyId);
      }

      match /campusPresences/{presenceId} {
        allow read: if isGateStaff(schoolId);
      }

      match /visits/{visitId} {
        allow read: if isGateStaff(schoolId);
      }

      match /conflicts/{conflictId} {
        allow read: if isAdmin(schoolId);
      }

      // School life

      match /documents/{documentId} {
        allow read: if hasRole(schoolId, ['master', 'relative', 'admin']);
      }

      match /docResponses/{responseId} {
        allow read: if isAdmin(schoolId) || isFamilyMember(schoolId, resource.data.familyId);
      }

      match /documentConfirmations/{confirmationId} {
        allow read: if isFamilyMaster(schoolId, resource.data.familyId);
      }

      match /attendanceNotices/{noticeId} {
        allow read: if isGateStaff(schoolId) || isFamilyMember(schoolId, resource.data.familyId);
      }

      match /attendanceOutcomes/{noticeId} {
        allow read: if isAdmin(schoolId)
          || (isFamilyMember(schoolId, resource.data.familyId)
            && get(/databases/$(database)/documents/schools/$(schoolId)).data.attendanceStatusVisible);
      }

      match /addresses/{familyId} {
        allow get: if isAdmin(schoolId) || isFamilyMaster(schoolId, familyId);
      }

      match /medicalRecords/{familyId} {
        allow get: if isAdmin(schoolId) || isFamilyMaster(schoolId, familyId);
      }

      match /announcements/{announcementId} {
        allow read: if isCommunityMember(schoolId);
      }

      match /events/{eventId} {
        allow read: if isCommunityMember(schoolId);
      }

      match /eventAttendances/{attendanceId} {
        allow read: if isGateStaff(schoolId) || (isMember(schoolId) && resource.data.userId == request.auth.uid);
      }

      match /brigades/{brigadeId} {
        allow read: if isCommunityMember(schoolId);
      }

      match /routes/{routeId} {
        allow read: if hasRole(schoolId, ['master', 'relative', 'staff', 'admin']);
      }

      // Checks the student's current family, so a pass needs no update when its student moves.
      match /boardingPasses/{studentId} {
        allow get: if isGateStaff(schoolId)
          || isFamilyMember(schoolId, get(/databases/$(database)/documents/schools/$(schoolId)/students/$(studentId)).data.familyId);
      }

      match /tutorials/{tutorialId} {
        allow read: if isMember(schoolId);
      }
    }
  }
}
