rules_version = '2';

// Receipts go through Cloud Functions, whose Admin SDK bypasses these rules.
service firebase.storage {
  match /b/{bucket}/o {
    match /{path=**} {
      allow read, write: if false;
    }
  }
}
