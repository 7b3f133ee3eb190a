rules_version = '2';

// Mirrors the schemas in packages/domain/src/records. Anything not matched here is denied.
// Reading a missing field is an error, which denies the write, so `hasOnly` with a check of every
// field requires the exact field set. Rules cannot iterate, so list items are checked by zod only.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{userId} {
      function isOwner() {
        return request.auth != null && request.auth.uid == userId;
      }

      function getHeadPath() {
        return /databases/$(database)/documents/users/$(userId)/sync/head;
      }

      // A deleted user's ID token stays valid for up to an hour.
      function isActiveOwner() {
        return isOwner() && get(getHeadPath()).data.deletedAt == null;
      }

      function isPro() {
        return get(/databases/$(database)/documents/users/$(userId)).data.entitlement == 'pro';
      }

      // True when the same transaction increments the head and stamps this record with the new revision.
      function isPushedRecord(id) {
        let data = request.resource.data;
        return isActiveOwner()
          && data.revision is int
          && data.revision == get(getHeadPath()).data.revision + 1
          && data.revision == getAfter(getHeadPath()).data.revision
          && data.id == id && isId(id)
          && data.updatedAt is int && data.updatedAt >= 0
          && data.deleted is bool;
      }

      function isOwnedPushedRecord(id) {
        return isPushedRecord(id) && request.resource.data.userId == userId;
      }

      function getChangedFields() {
        return request.resource.data.diff(resource.data).affectedKeys();
      }

      allow get: if isActiveOwner();
      allow update: if isPushedRecord(userId)
        && isProfile(request.resource.data)
        && !getChangedFields().hasAny(['entitlement', 'email', 'createdAt', 'deleted']);

      match /sync/head {
        // Readable after deletion too: that is how the user's other devices learn of it.
        allow get: if isOwner();
        allow update: if isOwner()
          && resource.data.deletedAt == null
          && getChangedFields().hasOnly(['revision'])
          && request.resource.data.revision is int
          && request.resource.data.revision == resource.data.revision + 1;
      }

      match /prefs/{id} {
        allow read: if isActiveOwner();
        allow update: if isOwnedPushedRecord(id) && isPrefs(request.resource.data);
      }

      match /practices/{id} {
        allow read: if isActiveOwner();
        allow create, update: if isOwnedPushedRecord(id) && isPractice(request.resource.data);
      }

      match /shifts/{id} {
        allow read: if isActiveOwner();
        allow create, update: if isOwnedPushedRecord(id) && isShift(request.resource.data);
      }

      match /invoices/{id} {
        allow read: if isActiveOwner();
        allow create: if isOwnedPushedRecord(id)
          && isInvoice(request.resource.data)
          && isInvoiceSnapshot(request.resource.data.snapshot);
        allow update: if isOwnedPushedRecord(id)
          && isInvoice(request.resource.data)
          && !getChangedFields().hasAny([
            'number', 'snapshot', 'practiceId', 'shiftIds', 'issueDate',
            'subtotalPence', 'mileageTotalPence', 'expensesTotalPence', 'totalPence'
          ]);
      }

      match /expenses/{id} {
        allow read: if isActiveOwner();
        // A tombstone needs Pro too: an update can restore any stored import, so that Undo works after a downgrade.
        allow create: if isOwnedPushedRecord(id)
          && isExpense(request.resource.data)
          && (request.resource.data.source == 'manual' || isPro());
        allow update: if isOwnedPushedRecord(id)
          && isExpense(request.resource.data)
          && (request.resource.data.source == 'manual' || resource.data.source == 'statement' || isPro());
      }

      match /pensionSubmissions/{id} {
        allow read: if isActiveOwner();
        allow create, update: if isOwnedPushedRecord(id) && isPensionSubmission(request.resource.data);
      }
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isList(value, maxLength) {
      return value is list && value.size() <= maxLength;
    }

    function isIntUpTo(value, max) {
      return value is int && value >= 0 && value <= max;
    }

    function isNumberUpTo(value, max) {
      return value is number && value >= 0 && value <= max;
    }

    function isPence(value) {
      return value is int && value >= 0 && value <= 1000000000;
    }

    // The client SDK encodes JavaScript's negative zero as a float.
    function isSignedPence(value) {
      return (value is int || value == 0) && value >= -1000000000 && value <= 1000000000;
    }

    function isId(value) {
      return value.matches('[\\w-]{1,128}');
    }

    function isDate(value) {
      return value.matches('\\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])');
    }

    function isTime(value) {
      return value.matches('([01]\\d|2[0-3]):[0-5]\\d');
    }

    function isNation(value) {
      return value in ['england', 'wales', 'scotland', 'northernIreland'];
    }

    function isProfile(data) {
      return data.keys().hasOnly([
          'id', 'updatedAt', 'revision', 'deleted', 'email', 'name', 'regNumber', 'address', 'payee', 'sortCode',
          'accountNumber', 'invoicePrefix', 'nextInvoiceNumber', 'mileagePence', 'currency', 'entitlement',
          'createdAt', 'nation', 'pensionEnabled', 'pensionMembershipNumber', 'pensionTierPercent', 'taxInputs'
        ])
        && isText(data.name, 120)
        && isText(data.regNumber, 40)
        && isText(data.address, 400)
        && isText(data.payee, 120)
        && data.sortCode.matches('(\\d{6})?')
        && data.accountNumber.matches('(\\d{8})?')
        && isText(data.invoicePrefix, 12)
        && isIntUpTo(data.nextInvoiceNumber, 99999999) && data.nextInvoiceNumber >= 1
        && isIntUpTo(data.mileagePence, 1000)
        && data.currency == 'GBP'
        && isNation(data.nation)
        && data.pensionEnabled is bool
        && data.pensionMembershipNumber.matches('(\\d{8})?')
        && data.pensionTierPercent in [5.2, 6.5, 8.3, 9.8, 10.7, 12.5]
        && isList(data.taxInputs, 100);
    }

    function isPrefs(data) {
      return data.keys().hasOnly([
          'id', 'userId', 'updatedAt', 'revision', 'deleted', 'shiftReminder', 'overdueInvoice', 'pensionDeadline'
        ])
        && !data.deleted
        && data.shiftReminder is bool
        && data.overdueInvoice is bool
        && data.pensionDeadline is bool;
    }

    function isPractice(data) {
      return data.keys().hasOnly([
          'id', 'userId', 'updatedAt', 'revision', 'deleted', 'name', 'address', 'contactEmail', 'hourlyRatePence',
          'sessionRatePence', 'oneWayMiles', 'archived', 'colorIndex', 'paymentTermsDays', 'billingAddress',
          'purchaseOrderReference', 'practiceCode', 'pensionable'
        ])
        && isText(data.name, 120) && data.name != ''
        && isText(data.address, 400)
        && (data.contactEmail == null || isText(data.contactEmail, 254))
        && (data.hourlyRatePence == null || isPence(data.hourlyRatePence))
        && (data.sessionRatePence == null || isPence(data.sessionRatePence))
        && isNumberUpTo(data.oneWayMiles, 1000)
        && data.archived is bool
        && isIntUpTo(data.colorIndex, 7)
        && (data.paymentTermsDays == null || isIntUpTo(data.paymentTermsDays, 365))
        && isText(data.billingAddress, 400)
        && isText(data.purchaseOrderReference, 40)
        && isText(data.practiceCode, 40)
        && data.pensionable is bool;
    }

    function isShift(data) {
      return data.keys().hasOnly([
          'id', 'userId', 'updatedAt', 'revision', 'deleted', 'practiceId', 'date', 'start', 'end', 'breakMinutes',
          'clockChangeMinutes', 'rateType', 'ratePence', 'claimMileage', 'claimTaxMileage', 'roundTripMiles',
          'mileageRatePence', 'notes', 'payPence', 'mileagePence', 'extras', 'cancelled', 'cancellationFeePence',
          'status', 'invoiceId', 'calendarEventId'
        ])
        && isId(data.practiceId)
        && isDate(data.date)
        && isTime(data.start)
        && isTime(data.end)
        && isIntUpTo(data.breakMinutes, 1440)
        && data.clockChangeMinutes in [0, 60, -60]
        && data.rateType in ['hourly', 'session']
        && isPence(data.ratePence)
        && data.claimMileage is bool
        && data.claimTaxMileage is bool
        && isNumberUpTo(data.roundTripMiles, 2000)
        && isIntUpTo(data.mileageRatePence, 1000)
        && isText(data.notes, 2000)
        && isPence(data.payPence)
        && isPence(data.mileagePence)
        && isList(data.extras, 20)
        && data.cancelled is bool
        && isPence(data.cancellationFeePence)
        && data.status in ['draft', 'logged', 'invoiced', 'paid']
        && (data.invoiceId == null || isId(data.invoiceId))
        && (data.calendarEventId == null || isText(data.calendarEventId, 600));
    }

    function isInvoice(data) {
      return data.keys().hasOnly([
          'id', 'userId', 'updatedAt', 'revision', 'deleted', 'practiceId', 'number', 'issueDate', 'dueDate',
          'shiftIds', 'subtotalPence', 'mileageTotalPence', 'expensesTotalPence', 'totalPence', 'snapshot', 'status',
          'payments', 'paidDate', 'sentDate', 'shared', 'lastChasedDate', 'replacedByInvoiceId'
        ])
        && isId(data.practiceId)
        && isText(data.number, 40) && data.number != ''
        && isDate(data.issueDate)
        && isDate(data.dueDate)
        && isList(data.shiftIds, 300) && data.shiftIds.size() > 0
        && isPence(data.subtotalPence)
        && isPence(data.mileageTotalPence)
        && isPence(data.expensesTotalPence)
        && isPence(data.totalPence)
        && data.status in ['draft', 'sent', 'paid', 'void']
        && isList(data.payments, 200)
        && (data.paidDate == null || isDate(data.paidDate))
        && (data.sentDate == null || isDate(data.sentDate))
        && data.shared is bool
        && (data.lastChasedDate == null || isDate(data.lastChasedDate))
        && (data.replacedByInvoiceId == null || isId(data.replacedByInvoiceId));
    }

    function isInvoiceSnapshot(snapshot) {
      let issuer = snapshot.issuer;
      let practice = snapshot.practice;
      let bank = snapshot.bank;
      return snapshot.keys().hasOnly(['issuer', 'practice', 'bank', 'lines', 'pension'])
        && issuer.keys().hasOnly(['name', 'regNumber', 'address', 'email'])
        && isText(issuer.name, 120)
        && isText(issuer.regNumber, 40)
        && isText(issuer.address, 400)
        && isText(issuer.email, 254)
        && practice.keys().hasOnly(['name', 'address', 'purchaseOrderReference'])
        && isText(practice.name, 120)
        && isText(practice.address, 400)
        && isText(practice.purchaseOrderReference, 40)
        && bank.keys().hasOnly(['payee', 'sortCode', 'accountNumber'])
        && isText(bank.payee, 120)
        && isText(bank.sortCode, 40)
        && isText(bank.accountNumber, 40)
        && snapshot.lines is list && snapshot.lines.size() > 0
        && (snapshot.pension == null || isInvoicePension(snapshot.pension));
    }

    function isInvoicePension(pension) {
      return pension.keys().hasOnly([
          'nation', 'membershipNumber', 'practiceCode', 'feePence', 'pensionablePercent', 'pensionablePayPence',
          'employerRatePercent', 'employerContributionPence'
        ])
        && isNation(pension.nation)
        && isText(pension.membershipNumber, 40)
        && isText(pension.practiceCode, 40)
        && isPence(pension.feePence)
        && isNumberUpTo(pension.pensionablePercent, 100)
        && isPence(pension.pensionablePayPence)
        && isNumberUpTo(pension.employerRatePercent, 100)
        && isPence(pension.employerContributionPence);
    }

    function isExpense(data) {
      return data.keys().hasOnly([
          'id', 'userId', 'updatedAt', 'revision', 'deleted', 'date', 'amountPence', 'category', 'travelType',
          'description', 'receiptPath', 'source', 'importHash'
        ])
        && isDate(data.date)
        && isPence(data.amountPence) && data.amountPence > 0
        && data.category in ['travel', 'indemnity', 'registration', 'equipment', 'training', 'other']
        && data.travelType in [null, 'parking', 'fares', 'fuel', 'runningCosts']
        && isText(data.description, 200)
        && (data.receiptPath == null || data.receiptPath.matches('[\\w-]{1,64}\\.jpg'))
        && data.source in ['manual', 'statement']
        && (data.importHash == null || isText(data.importHash, 600));
    }

    function isPensionSubmission(data) {
      return data.keys().hasOnly([
          'id', 'userId', 'updatedAt', 'revision', 'deleted', 'month', 'rows', 'employeeRatePercent',
          'employeeContributionPence', 'additionalContributionsPence', 'paymentReference', 'submittedDate', 'paidDate'
        ])
        && data.month.matches('\\d{4}-(0[1-9]|1[0-2])')
        && isList(data.rows, 500)
        && isNumberUpTo(data.employeeRatePercent, 100)
        && isSignedPence(data.employeeContributionPence)
        && isPence(data.additionalContributionsPence)
        && isText(data.paymentReference, 40)
        && isDate(data.submittedDate)
        && (data.paidDate == null || isDate(data.paidDate));
    }
  }
}
