<?xml version="1.0" encoding="utf-8"?>
<!-- Android 7 and 8, which cannot tell a device transfer from a cloud backup. -->
<full-backup-content>
  <include domain="file" path="SQLite" />
</full-backup-content>
