openapi: 3.0.3
info:
  title: Dogear API
  version: 0.1.0
  description: |
    Every record belongs to the signed-in user; another user's id is `not_found`.
    Clients choose record ids. A create that is sent again returns the stored record unchanged.
    A write to a deleted record, or under a deleted parent, is `record_deleted`.
    Text is NFC, and offsets into it count UTF-16 code units.

    `GET /live` upgrades to a WebSocket. The client's first message is `{"token": "..."}`.
    The server then sends `{"type": "changed"}` once, and again whenever `/changes` has more.
security:
  - bearerAuth: []

paths:
  /health/live:
    get:
      operationId: getLiveness
      tags: [health]
      security: []
      responses:
        '204': { description: The process is running. }
        default: { $ref: '#/components/responses/Error' }
  /health/ready:
    get:
      operationId: getReadiness
      tags: [health]
      security: []
      responses:
        '204': { description: 'PostgreSQL, Redis and the object store answer.' }
        default: { $ref: '#/components/responses/Error' }

  /auth/email/request:
    post:
      operationId: requestEmailCode
      tags: [account]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { type: string, maxLength: 320 }
      responses:
        '204': { description: The code was sent. }
        default: { $ref: '#/components/responses/Error' }
  /auth/email/verify:
    post:
      operationId: verifyEmailCode
      tags: [account]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, code, ageConfirmed]
              properties:
                email: { type: string, maxLength: 320 }
                code: { type: string, maxLength: 32 }
                ageConfirmed: { type: boolean }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/google:
    post:
      operationId: signInWithGoogle
      tags: [account]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [idToken, ageConfirmed]
              properties:
                idToken: { type: string, maxLength: 8192 }
                ageConfirmed: { type: boolean }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/session:
    delete:
      operationId: signOut
      tags: [account]
      responses:
        '204': { description: The session is revoked. }
        default: { $ref: '#/components/responses/Error' }
  /account:
    delete:
      operationId: deleteAccount
      tags: [account]
      responses:
        '204': { description: 'The account is deleted, with its sessions, records and files.' }
        default: { $ref: '#/components/responses/Error' }
  /account/data:
    delete:
      operationId: deleteAccountData
      tags: [account]
      responses:
        '204':
          { description: Every record and file is deleted. The account and its sessions remain. }
        default: { $ref: '#/components/responses/Error' }

  /changes:
    get:
      operationId: listChanges
      tags: [changefeed]
      parameters:
        - name: cursor
          in: query
          required: true
          description: The `cursor` of the previous response; 0 for everything.
          schema: { type: integer, format: int64, minimum: 0 }
      responses:
        '200':
          description: The records that changed after the cursor, each in its current state.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChangeSet' }
        default: { $ref: '#/components/responses/Error' }

  /books/lookup:
    get:
      operationId: lookUpBook
      tags: [library]
      parameters:
        - name: isbn
          in: query
          required: true
          description: As printed or typed.
          schema: { type: string, maxLength: 64 }
      responses:
        '200':
          description: The catalogue entry.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CatalogEntry' }
        default: { $ref: '#/components/responses/Error' }
  /covers/{isbn}:
    get:
      operationId: getCover
      tags: [library]
      parameters:
        - name: isbn
          in: path
          required: true
          schema: { type: string, pattern: '^[0-9]{13}$' }
      responses:
        '200': { $ref: '#/components/responses/Image' }
        default: { $ref: '#/components/responses/Error' }
  /books/{id}:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    put:
      operationId: createBook
      tags: [library]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewBook' }
      responses:
        '200': { $ref: '#/components/responses/Book' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateBook
      tags: [library]
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BookUpdate' }
      responses:
        '200': { $ref: '#/components/responses/Book' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteBook
      tags: [library]
      responses:
        '204': { $ref: '#/components/responses/Deleted' }
        default: { $ref: '#/components/responses/Error' }
  /chapters/{id}:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    put:
      operationId: createChapter
      tags: [library]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewChapter' }
      responses:
        '200': { $ref: '#/components/responses/Chapter' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateChapter
      tags: [library]
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChapterUpdate' }
      responses:
        '200': { $ref: '#/components/responses/Chapter' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteChapter
      tags: [library]
      responses:
        '204': { $ref: '#/components/responses/Deleted' }
        default: { $ref: '#/components/responses/Error' }
  /word-corrections/{id}:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    put:
      operationId: createWordCorrection
      tags: [library]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewWordCorrection' }
      responses:
        '200':
          description: The stored correction.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WordCorrection' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteWordCorrection
      tags: [library]
      responses:
        '204': { $ref: '#/components/responses/Deleted' }
        default: { $ref: '#/components/responses/Error' }

  /pages:
    post:
      operationId: uploadPage
      tags: [page]
      description: Creates a page from a photo and queues its extraction. The fields precede the file.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [id, chapterId, importId, sortOrder, file]
              properties:
                id: { $ref: '#/components/schemas/Id' }
                chapterId: { $ref: '#/components/schemas/Id' }
                importId: { $ref: '#/components/schemas/Id' }
                sortOrder: { $ref: '#/components/schemas/SortOrder' }
                file: { type: string, format: binary }
      responses:
        '200': { $ref: '#/components/responses/Page' }
        default: { $ref: '#/components/responses/Error' }
  /pages/{id}:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    patch:
      operationId: updatePage
      tags: [page]
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PageUpdate' }
      responses:
        '200': { $ref: '#/components/responses/Page' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePage
      tags: [page]
      responses:
        '204': { $ref: '#/components/responses/Deleted' }
        default: { $ref: '#/components/responses/Error' }
  /pages/{id}/text:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    put:
      operationId: savePageText
      tags: [page]
      description: |
        Stores the text and its approval as one write. A stale `baseRevision` is
        `revision_conflict` unless the text equals the stored text.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PageTextWrite' }
      responses:
        '200': { $ref: '#/components/responses/Page' }
        default: { $ref: '#/components/responses/Error' }
  /pages/{id}/ocr:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    post:
      operationId: rerunPageOcr
      tags: [page]
      description: Reads the page's image again. Also retries a failed page.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [extractionId]
              properties:
                extractionId: { $ref: '#/components/schemas/Id' }
      responses:
        '200': { $ref: '#/components/responses/Page' }
        default: { $ref: '#/components/responses/Error' }
  /pages/{id}/image:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    post:
      operationId: retakePage
      tags: [page]
      description: Queues an extraction of a new photo of the page. The fields precede the file.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [extractionId, file]
              properties:
                extractionId: { $ref: '#/components/schemas/Id' }
                file: { type: string, format: binary }
      responses:
        '200': { $ref: '#/components/responses/Page' }
        default: { $ref: '#/components/responses/Error' }
  /extractions/{id}:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    get:
      operationId: getExtraction
      tags: [page]
      responses:
        '200':
          description: A complete extraction, which never changes. Any other is `not_found`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Extraction' }
        default: { $ref: '#/components/responses/Error' }

  /imports:
    post:
      operationId: uploadPdf
      tags: [pdfimport]
      description: Keeps a PDF for at most 24 hours, until its range is confirmed. The fields precede the file.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [id, chapterId, fileName, file]
              properties:
                id: { $ref: '#/components/schemas/Id' }
                chapterId: { $ref: '#/components/schemas/Id' }
                fileName: { type: string, maxLength: 255 }
                file: { type: string, format: binary }
      responses:
        '204': { description: The file is stored. It may still need a password. }
        default: { $ref: '#/components/responses/Error' }
  /imports/{id}:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    delete:
      operationId: deletePdfImport
      tags: [pdfimport]
      description: Discards a PDF whose range was not confirmed.
      responses:
        '204': { $ref: '#/components/responses/Deleted' }
        default: { $ref: '#/components/responses/Error' }
  /imports/{id}/outline:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    post:
      operationId: getPdfOutline
      tags: [pdfimport]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                password: { $ref: '#/components/schemas/PdfPassword' }
      responses:
        '200':
          description: The PDF's pages.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PdfOutline' }
        default: { $ref: '#/components/responses/Error' }
  /imports/{id}/previews:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    post:
      operationId: renderPdfPreviews
      tags: [pdfimport]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [pageIndexes]
              properties:
                password: { $ref: '#/components/schemas/PdfPassword' }
                pageIndexes:
                  type: array
                  minItems: 1
                  maxItems: 12
                  items: { type: integer, minimum: 0 }
      responses:
        '200':
          description: A small picture of each requested page.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/PdfPreview' }
        default: { $ref: '#/components/responses/Error' }
  /imports/{id}/pages:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    post:
      operationId: confirmPdfRange
      tags: [pdfimport]
      description: Creates up to 50 pages and queues their extraction. Sent again, it changes nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PdfRange' }
      responses:
        '204': { description: The pages are in the change feed. }
        default: { $ref: '#/components/responses/Error' }

  /memory-aids/{id}:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    put:
      operationId: createMemoryAid
      tags: [memoryAid]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewMemoryAid' }
      responses:
        '200':
          description: The stored aid.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemoryAid' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteMemoryAid
      tags: [memoryAid]
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /memory-aids/{id}/text:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    put:
      operationId: saveMemoryAidText
      tags: [memoryAid]
      description: A stale `baseRevision` is `revision_conflict` unless the text equals the stored text.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MemoryAidTextWrite' }
      responses:
        '200':
          description: The stored aid.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemoryAid' }
        default: { $ref: '#/components/responses/Error' }
  /memory-aid-terms:
    post:
      operationId: suggestMemoryAidTerms
      tags: [memoryAid]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MemoryAidTermsRequest' }
      responses:
        '200':
          description: What an aid could be about.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemoryAidTerms' }
        default: { $ref: '#/components/responses/Error' }
  /memory-aid-drafts/{id}:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    put:
      operationId: startMemoryAidDraft
      tags: [memoryAid]
      description: Starts a drafting job. A draft is kept for 15 minutes, and never becomes an aid by itself.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MemoryAidDraftRequest' }
      responses:
        '200':
          description: The draft.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemoryAidDraft' }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: getMemoryAidDraft
      tags: [memoryAid]
      responses:
        '200':
          description: The draft.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemoryAidDraft' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteMemoryAidDraft
      tags: [memoryAid]
      responses:
        '204': { description: The draft is deleted and its job stops. }
        default: { $ref: '#/components/responses/Error' }

  /tutor/turn:
    post:
      operationId: streamTutorTurn
      tags: [tutor]
      description: |
        Starts a turn, and its session if that is new, then streams the answer. A `turnId` that is
        already stored resumes that turn at `offset` and ignores the other fields. The turn goes on
        when the client disconnects. Only the `done` event ends a stream; any other end is a drop.
        Refuses with `page_not_approved` when no chosen page has approved text.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TutorTurnRequest' }
      responses:
        '200':
          description: Server-sent events, each with one TutorEvent as its JSON data.
          content:
            text/event-stream:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }
  /tutor/turn/{id}/stop:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    post:
      operationId: stopTutorTurn
      tags: [tutor]
      description: Ends generation and keeps the text as `partial`. An ended turn is unchanged.
      responses:
        '200':
          description: The turn's answer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TutorMessage' }
        default: { $ref: '#/components/responses/Error' }
  /tutor/suggestions:
    post:
      operationId: suggestTutorQuestions
      tags: [tutor]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TutorSuggestionRequest' }
      responses:
        '200':
          description: First questions that the chosen pages answer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TutorSuggestions' }
        default: { $ref: '#/components/responses/Error' }
  /tutor/sessions/{id}:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    delete:
      operationId: deleteTutorSession
      tags: [tutor]
      responses:
        '204': { $ref: '#/components/responses/Deleted' }
        default: { $ref: '#/components/responses/Error' }

  /practice-items/{id}:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    put:
      operationId: createPracticeItem
      tags: [practice]
      description: |
        Stores an item that the device made. The server drafts its own when a page is approved.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewPracticeItem' }
      responses:
        '200': { $ref: '#/components/responses/PracticeItem' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updatePracticeItem
      tags: [practice]
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PracticeItemUpdate' }
      responses:
        '200': { $ref: '#/components/responses/PracticeItem' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePracticeItem
      tags: [practice]
      responses:
        '204': { $ref: '#/components/responses/Deleted' }
        default: { $ref: '#/components/responses/Error' }
  /attempts:
    post:
      operationId: createAttempt
      tags: [practice]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewAttempt' }
      responses:
        '200': { $ref: '#/components/responses/Attempt' }
        default: { $ref: '#/components/responses/Error' }
  /attempts/{id}:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    patch:
      operationId: updateAttempt
      tags: [practice]
      description: |
        Records the learner's own grade.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AttemptUpdate' }
      responses:
        '200': { $ref: '#/components/responses/Attempt' }
        default: { $ref: '#/components/responses/Error' }
  /grade:
    post:
      operationId: gradeAttempt
      tags: [practice]
      description: |
        Fills the score of an attempt that has none, and returns a graded attempt unchanged.
        Refuses with `page_not_approved` unless every source page of the item is approved.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GradeRequest' }
      responses:
        '200': { $ref: '#/components/responses/Attempt' }
        default: { $ref: '#/components/responses/Error' }
  /error-entries/{id}:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    put:
      operationId: createErrorEntry
      tags: [practice]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewErrorEntry' }
      responses:
        '200': { $ref: '#/components/responses/ErrorEntry' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateErrorEntry
      tags: [practice]
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ErrorEntryUpdate' }
      responses:
        '200': { $ref: '#/components/responses/ErrorEntry' }
        default: { $ref: '#/components/responses/Error' }
  /review-states/{id}:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    put:
      operationId: createReviewState
      tags: [practice]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewReviewState' }
      responses:
        '200': { $ref: '#/components/responses/ReviewState' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateReviewState
      tags: [practice]
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReviewStateUpdate' }
      responses:
        '200': { $ref: '#/components/responses/ReviewState' }
        default: { $ref: '#/components/responses/Error' }

  /transcribe:
    post:
      operationId: createTranscription
      tags: [transcription]
      description: Queues the transcription of a recording of up to 3 minutes and 10 MB. The fields precede the file.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [chapterId, purpose, file]
              properties:
                chapterId: { $ref: '#/components/schemas/Id' }
                purpose: { $ref: '#/components/schemas/TranscriptionPurpose' }
                file: { type: string, format: binary }
      responses:
        '200':
          description: The pending transcription.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Transcription' }
        default: { $ref: '#/components/responses/Error' }
  /transcribe/status:
    get:
      operationId: getSpeechStatus
      tags: [transcription]
      responses:
        '200':
          description: Whether the server has the programs that transcription needs.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SpeechStatus' }
        default: { $ref: '#/components/responses/Error' }
  /transcriptions/{id}:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    get:
      operationId: getTranscription
      tags: [transcription]
      responses:
        '200':
          description: The transcription, for up to an hour after its upload.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Transcription' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteTranscription
      tags: [transcription]
      description: Stops the transcription if it is pending.
      responses:
        '204': { $ref: '#/components/responses/Deleted' }
        default: { $ref: '#/components/responses/Error' }
  /handwriting:
    post:
      operationId: recognizeHandwriting
      tags: [peninput]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PenInput' }
      responses:
        '200':
          description: The written words.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Handwriting' }
        default: { $ref: '#/components/responses/Error' }
  /drawings:
    post:
      operationId: createDrawing
      tags: [peninput]
      description: The image is deleted unless an attempt names its `drawingKey` within 30 days.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PenInput' }
      responses:
        '200':
          description: The stored image and the labels in it.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Drawing' }
        default: { $ref: '#/components/responses/Error' }

  /media/{key}:
    get:
      operationId: getMedia
      tags: [media]
      parameters:
        - name: key
          in: path
          required: true
          schema: { $ref: '#/components/schemas/MediaKey' }
      responses:
        '200': { $ref: '#/components/responses/Image' }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    RecordId:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      required: true
      description: A write with a key that was already applied changes nothing and returns the current record.
      schema: { $ref: '#/components/schemas/Id' }

  responses:
    Error:
      description: A refusal or a failure.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Deleted:
      description: The record is deleted, with everything under it.
    Image:
      description: An image that never changes.
      content:
        image/jpeg:
          schema: { type: string, format: binary }
    Session:
      description: A new session.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Session' }
    PracticeItem:
      description: The stored item.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/PracticeItem' }
    Attempt:
      description: The stored attempt.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Attempt' }
    ErrorEntry:
      description: The stored error entry.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorEntry' }
    ReviewState:
      description: The stored review state.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ReviewState' }
    Book:
      description: The stored book.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Book' }
    Chapter:
      description: The stored chapter.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Chapter' }
    Page:
      description: The stored page.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Page' }

  schemas:
    Id: { type: string, format: uuid }
    Timestamp: { type: string, format: date-time }
    ChangeSequence:
      type: integer
      format: int64
      description: The position of the record's last change in its user's change feed.
    SortOrder: { type: integer, minimum: 0, maximum: 1000000 }
    MediaKey:
      type: string
      maxLength: 80
      pattern: '^[A-Za-z0-9._-]+$'
      description: One path segment. The file behind a key never changes.

    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: For developers; never shown to a learner. }
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - unauthorized
        - account_deleted
        - not_found
        - record_deleted
        - revision_conflict
        - request_too_large
        - rate_limited
        - service_unavailable
        - internal_error
        - age_not_confirmed
        - email_invalid
        - email_code_invalid
        - email_code_limit_reached
        - email_not_sent
        - google_token_invalid
        - isbn_invalid
        - isbn_check_digit_invalid
        - image_too_large
        - image_type_unsupported
        - image_corrupt
        - import_image_limit_reached
        - daily_page_limit_reached
        - page_text_too_long
        - page_move_after_approval
        - pdf_too_large
        - pdf_type_unsupported
        - pdf_corrupt
        - pdf_password_required
        - pdf_password_incorrect
        - pdf_range_invalid
        - extraction_failed
        - page_not_approved
        - draft_failed
        - tutor_failed
        - speech_unavailable
        - recording_too_long
        - recording_unreadable
        - transcription_failed
        - ink_limit_reached

    User:
      type: object
      required: [id, email, displayName, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        displayName: { type: string }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }

    RecordType:
      type: string
      description: The name of the record's list in a ChangeSet.
      enum:
        - books
        - chapters
        - wordCorrections
        - tutorSessions
        - tutorMessages
        - memoryAids
        - practiceItems
        - attempts
        - errorEntries
        - reviewStates
        - pages
    Deletion:
      type: object
      description: The root of a deletion. Devices delete its descendants themselves.
      required: [recordType, id]
      properties:
        recordType: { $ref: '#/components/schemas/RecordType' }
        id: { $ref: '#/components/schemas/Id' }
    ChangeSet:
      type: object
      description: A list with no changes may be absent.
      required: [cursor, hasMore]
      properties:
        cursor: { $ref: '#/components/schemas/ChangeSequence' }
        hasMore: { type: boolean }
        deletions: { type: array, items: { $ref: '#/components/schemas/Deletion' } }
        books: { type: array, items: { $ref: '#/components/schemas/Book' } }
        chapters: { type: array, items: { $ref: '#/components/schemas/Chapter' } }
        practiceItems: { type: array, items: { $ref: '#/components/schemas/PracticeItem' } }
        attempts: { type: array, items: { $ref: '#/components/schemas/Attempt' } }
        errorEntries: { type: array, items: { $ref: '#/components/schemas/ErrorEntry' } }
        reviewStates: { type: array, items: { $ref: '#/components/schemas/ReviewState' } }
        wordCorrections: { type: array, items: { $ref: '#/components/schemas/WordCorrection' } }
        pages: { type: array, items: { $ref: '#/components/schemas/Page' } }
        memoryAids: { type: array, items: { $ref: '#/components/schemas/MemoryAid' } }
        tutorSessions: { type: array, items: { $ref: '#/components/schemas/TutorSession' } }
        tutorMessages: { type: array, items: { $ref: '#/components/schemas/TutorMessage' } }

    BookTitle: { type: string, minLength: 1, maxLength: 200 }
    BookAuthor: { type: string, maxLength: 200 }
    CoverUrl:
      type: string
      description: A path on this server, such as `/covers/9780000000002`.
    CatalogEntry:
      type: object
      required: [isbn, title]
      properties:
        isbn: { type: string, description: The 13-digit form. }
        title: { $ref: '#/components/schemas/BookTitle' }
        author: { $ref: '#/components/schemas/BookAuthor' }
        coverUrl: { $ref: '#/components/schemas/CoverUrl' }
    NewBook:
      type: object
      description: The server sets the book's `coverUrl` from its catalogue.
      required: [title]
      properties:
        title: { $ref: '#/components/schemas/BookTitle' }
        author: { $ref: '#/components/schemas/BookAuthor' }
        isbn: { type: string, maxLength: 64, description: As printed or typed. }
    BookUpdate:
      type: object
      properties:
        title: { $ref: '#/components/schemas/BookTitle' }
        author: { $ref: '#/components/schemas/BookAuthor' }
    Book:
      type: object
      required: [id, title, createdAt, changeSequence]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { $ref: '#/components/schemas/BookTitle' }
        author: { $ref: '#/components/schemas/BookAuthor' }
        isbn: { type: string }
        coverUrl: { $ref: '#/components/schemas/CoverUrl' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        changeSequence: { $ref: '#/components/schemas/ChangeSequence' }

    ChapterTitle: { type: string, minLength: 1, maxLength: 120 }
    NewChapter:
      type: object
      required: [bookId, title, order]
      properties:
        bookId: { $ref: '#/components/schemas/Id' }
        title: { $ref: '#/components/schemas/ChapterTitle' }
        order: { $ref: '#/components/schemas/SortOrder' }
    ChapterUpdate:
      type: object
      properties:
        title: { $ref: '#/components/schemas/ChapterTitle' }
        order: { $ref: '#/components/schemas/SortOrder' }
    Chapter:
      type: object
      required: [id, bookId, title, order, changeSequence]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        bookId: { $ref: '#/components/schemas/Id' }
        title: { $ref: '#/components/schemas/ChapterTitle' }
        order: { $ref: '#/components/schemas/SortOrder' }
        changeSequence: { $ref: '#/components/schemas/ChangeSequence' }

    WordText: { type: string, minLength: 1, maxLength: 200 }
    NewWordCorrection:
      type: object
      required: [bookId, reading, correction, createdAt]
      properties:
        bookId: { $ref: '#/components/schemas/Id' }
        reading: { $ref: '#/components/schemas/WordText' }
        correction: { $ref: '#/components/schemas/WordText' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    WordCorrection:
      type: object
      description: How the learner settled a word in a book. A kept word has `correction` equal to `reading`.
      required: [id, bookId, reading, correction, createdAt, changeSequence]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        bookId: { $ref: '#/components/schemas/Id' }
        reading: { $ref: '#/components/schemas/WordText' }
        correction: { $ref: '#/components/schemas/WordText' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        changeSequence: { $ref: '#/components/schemas/ChangeSequence' }

    PageStatus:
      type: string
      description: A page is `uploading` only on the device that holds its photo.
      enum: [uploading, extracting, needs_review, approved, failed]
    PageLabel:
      type: string
      maxLength: 20
      description: The printed number or the PDF's label. When empty, the page's position stands for it.
    PageRotation:
      type: integer
      description: Clockwise degrees, applied when the image is displayed.
      minimum: 0
      maximum: 270
      multipleOf: 90
    PageNotice:
      type: string
      enum: [blank, blurred, not_english, picture]
    FlaggedWords:
      type: array
      description: The low-confidence words that remain in the text, one entry per occurrence.
      items: { type: string }
    ExtractionStatus:
      type: string
      enum: [pending, complete, failed]
    Page:
      type: object
      description: |
        A complete `latestExtractionId` that is neither `extractionId` nor `dismissedExtractionId`
        is a candidate for the learner to compare and accept.
      required:
        - id
        - chapterId
        - importId
        - sortOrder
        - status
        - pageLabel
        - rotation
        - sourceHash
        - editedText
        - revision
        - hasText
        - flaggedWords
        - notices
        - isTextLayer
        - wasApproved
        - latestExtractionId
        - latestExtractionStatus
        - updatedAt
        - changeSequence
      properties:
        id: { $ref: '#/components/schemas/Id' }
        chapterId: { $ref: '#/components/schemas/Id' }
        importId: { $ref: '#/components/schemas/Id' }
        sortOrder: { $ref: '#/components/schemas/SortOrder' }
        status: { $ref: '#/components/schemas/PageStatus' }
        pageLabel: { $ref: '#/components/schemas/PageLabel' }
        pageNumber: { type: integer, description: The value of `pageLabel` when it is an integer. }
        rotation: { $ref: '#/components/schemas/PageRotation' }
        fileName: { type: string, description: The PDF's name. Absent for a photo. }
        sourceHash:
          type: string
          description: Equal for two pages from the same photo file, or the same page of the same PDF file.
        imageKey: { $ref: '#/components/schemas/MediaKey' }
        thumbKey: { $ref: '#/components/schemas/MediaKey' }
        editedText: { type: string }
        revision: { type: integer, description: Incremented whenever `editedText` changes. }
        hasText: { type: boolean, description: Whether `editedText` holds more than white space. }
        flaggedWords: { $ref: '#/components/schemas/FlaggedWords' }
        notices: { type: array, items: { $ref: '#/components/schemas/PageNotice' } }
        isTextLayer:
          { type: boolean, description: 'Whether the text came from a PDF, without OCR.' }
        wasApproved:
          { type: boolean, description: A page that was ever approved keeps its chapter. }
        extractionId: { $ref: '#/components/schemas/Id' }
        latestExtractionId: { $ref: '#/components/schemas/Id' }
        latestExtractionStatus: { $ref: '#/components/schemas/ExtractionStatus' }
        dismissedExtractionId: { $ref: '#/components/schemas/Id' }
        failureCode: { $ref: '#/components/schemas/ErrorCode' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        changeSequence: { $ref: '#/components/schemas/ChangeSequence' }
    PageUpdate:
      type: object
      properties:
        chapterId: { $ref: '#/components/schemas/Id' }
        sortOrder: { $ref: '#/components/schemas/SortOrder' }
        pageLabel: { $ref: '#/components/schemas/PageLabel' }
        rotation: { $ref: '#/components/schemas/PageRotation' }
        dismissedExtractionId: { $ref: '#/components/schemas/Id' }
    PageTextWrite:
      type: object
      description: |
        `extractionId` accepts a candidate: the page takes that extraction's image and notices.
        The text is limited to 50,000 characters.
      required: [baseRevision, text, approved, flaggedWords]
      properties:
        baseRevision: { type: integer, minimum: 0 }
        text: { type: string }
        approved: { type: boolean }
        flaggedWords: { $ref: '#/components/schemas/FlaggedWords' }
        extractionId: { $ref: '#/components/schemas/Id' }

    Quadrilateral:
      type: array
      description: x and y of the top-left, top-right, bottom-right and bottom-left corners, from 0 to 1.
      minItems: 8
      maxItems: 8
      items: { type: number, format: float }
    ExtractedWord:
      type: object
      description: A run of `ocrText` between white space, with its punctuation.
      required: [start, end, boxes, confidence]
      properties:
        start: { type: integer }
        end: { type: integer }
        boxes:
          type: array
          description: Two for a word that was hyphenated across lines.
          items: { $ref: '#/components/schemas/Quadrilateral' }
        confidence: { type: number, format: float }
        isLowConfidence: { type: boolean }
        isHeading: { type: boolean }
        suggestions:
          type: array
          description: Replacements for the whole run, likeliest first.
          maxItems: 3
          items: { type: string }
        isSuggestionLikelier:
          type: boolean
          description: Whether the first suggestion is likelier than the word as read.
    LeftOutLine:
      type: object
      required: [text, kind, box]
      properties:
        text: { type: string }
        kind:
          type: string
          enum: [header, footer, figure_label, facing_page, fragment]
        box: { $ref: '#/components/schemas/Quadrilateral' }
    Extraction:
      type: object
      required: [id, pageId, imageKey, imageWidth, imageHeight, ocrText, words, leftOutLines]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        pageId: { $ref: '#/components/schemas/Id' }
        imageKey: { $ref: '#/components/schemas/MediaKey' }
        imageWidth: { type: integer }
        imageHeight: { type: integer }
        ocrText: { type: string, description: A blank line separates paragraphs. }
        words: { type: array, items: { $ref: '#/components/schemas/ExtractedWord' } }
        leftOutLines: { type: array, items: { $ref: '#/components/schemas/LeftOutLine' } }

    MemoryAidType:
      type: string
      enum: [mnemonic, story, association, palace]
    MemoryAidLine: { type: string, maxLength: 200 }
    MemoryAidParagraph: { type: string, maxLength: 1000 }
    MemoryAidPair:
      type: object
      required: [term, cue, meaning]
      properties:
        term: { $ref: '#/components/schemas/MemoryAidLine' }
        cue: { $ref: '#/components/schemas/MemoryAidParagraph' }
        meaning: { $ref: '#/components/schemas/MemoryAidParagraph' }
    Locus:
      type: object
      required: [order, place, item]
      properties:
        order: { $ref: '#/components/schemas/SortOrder' }
        place: { $ref: '#/components/schemas/MemoryAidLine' }
        item: { $ref: '#/components/schemas/MemoryAidParagraph' }
    MemoryAidText:
      type: object
      description: A mnemonic or a story uses `body` and `terms`, an association `pairs`, and a palace `loci`.
      required: [title, body, terms, pairs, loci, isGenerated]
      properties:
        title: { $ref: '#/components/schemas/MemoryAidLine' }
        body: { type: string, maxLength: 10000 }
        terms: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/MemoryAidLine' } }
        pairs: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/MemoryAidPair' } }
        loci: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/Locus' } }
        isGenerated: { type: boolean, description: The text began as a study engine's draft. }
    NewMemoryAid:
      type: object
      required: [chapterId, type, text]
      properties:
        chapterId: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/MemoryAidType' }
        text: { $ref: '#/components/schemas/MemoryAidText' }
    MemoryAidTextWrite:
      type: object
      required: [baseRevision, text]
      properties:
        baseRevision: { type: integer, minimum: 0 }
        text: { $ref: '#/components/schemas/MemoryAidText' }
    MemoryAid:
      allOf:
        - $ref: '#/components/schemas/MemoryAidText'
        - type: object
          required: [id, chapterId, type, revision, createdAt, updatedAt, changeSequence]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            chapterId: { $ref: '#/components/schemas/Id' }
            type: { $ref: '#/components/schemas/MemoryAidType' }
            revision:
              { type: integer, description: Starts at 1 and counts the changes to the text. }
            createdAt: { $ref: '#/components/schemas/Timestamp' }
            updatedAt: { $ref: '#/components/schemas/Timestamp' }
            changeSequence: { $ref: '#/components/schemas/ChangeSequence' }
    MemoryAidPassage:
      type: string
      maxLength: 10000
      description: Must occur in an approved page of the chapter, or the request is `page_not_approved`.
    MemoryAidTermsRequest:
      type: object
      required: [chapterId]
      properties:
        chapterId: { $ref: '#/components/schemas/Id' }
        passage: { $ref: '#/components/schemas/MemoryAidPassage' }
    MemoryAidTerms:
      type: object
      required: [terms, lists]
      properties:
        terms: { type: array, description: Key terms in reading order., items: { type: string } }
        lists:
          type: array
          description: Bulleted lists and enumerations, best first.
          items: { type: array, items: { type: string } }
    MemoryAidDraftRequest:
      type: object
      required: [chapterId, type, terms, variation]
      properties:
        chapterId: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/MemoryAidType' }
        terms: { type: array, minItems: 2, maxItems: 10, items: { type: string, maxLength: 60 } }
        passage: { $ref: '#/components/schemas/MemoryAidPassage' }
        places:
          type: array
          description: The learner's own loci, which start a palace's route.
          maxItems: 50
          items: { $ref: '#/components/schemas/MemoryAidLine' }
        variation:
          type: integer
          minimum: 0
          maximum: 1000000000
          description: Consecutive values give different drafts.
    MemoryAidDraftStatus:
      type: string
      enum: [pending, complete, failed]
    MemoryAidDraft:
      type: object
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/MemoryAidDraftStatus' }
        text: { $ref: '#/components/schemas/MemoryAidText' }
        failureCode: { $ref: '#/components/schemas/ErrorCode' }

    StudyEngine:
      type: string
      enum: [built_in, language_model]
    TutorDepth:
      type: string
      enum: [brief, standard, detailed]
    TutorPageIds:
      type: array
      description: The chosen pages. Empty means every approved page; any other page is ignored.
      maxItems: 5000
      items: { $ref: '#/components/schemas/Id' }
    TutorRole:
      type: string
      enum: [user, assistant]
    TutorMessageStatus:
      type: string
      description: An answer is `partial` while it is generated, and `failed` if it ends with no text.
      enum: [complete, partial, failed]
    Citation:
      type: object
      required: [number, pageId, quote]
      properties:
        number: { type: integer, description: 'The number in the marker `[^1]` in the text.' }
        pageId: { $ref: '#/components/schemas/Id' }
        quote: { type: string, description: Occurred in the page's approved text when cited. }
        heading: { type: string, description: The heading above the quote. }
    TutorSession:
      type: object
      required: [id, chapterId, title, pageIds, depth, createdAt, updatedAt, changeSequence]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        chapterId: { $ref: '#/components/schemas/Id' }
        title: { type: string, description: The start of the first question. }
        pageIds: { $ref: '#/components/schemas/TutorPageIds' }
        depth: { $ref: '#/components/schemas/TutorDepth' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        changeSequence: { $ref: '#/components/schemas/ChangeSequence' }
    TutorMessage:
      type: object
      description: A turn is one `user` message and one `assistant` message, whose id is `turnId`.
      required:
        - id
        - sessionId
        - turnId
        - turnIndex
        - role
        - text
        - citations
        - status
        - isGenerating
        - searchedPageCount
        - uncheckedPageCount
        - changeSequence
      properties:
        id: { $ref: '#/components/schemas/Id' }
        sessionId: { $ref: '#/components/schemas/Id' }
        turnId: { $ref: '#/components/schemas/Id' }
        turnIndex: { type: integer, description: Orders the turns of a session. }
        role: { $ref: '#/components/schemas/TutorRole' }
        text:
          type: string
          description: |
            A question is plain text. An answer has `#` and `##` headings, `-` and `1.` list items,
            `**bold**`, backslash escapes, and citation markers.
        citations:
          type: array
          description: Best first. A marker without a citation is not shown.
          items: { $ref: '#/components/schemas/Citation' }
        status: { $ref: '#/components/schemas/TutorMessageStatus' }
        isGenerating: { type: boolean }
        engine: { $ref: '#/components/schemas/StudyEngine' }
        searchedPageCount: { type: integer }
        uncheckedPageCount: { type: integer, description: The chapter's unapproved pages. }
        failureCode: { $ref: '#/components/schemas/ErrorCode' }
        replacedTurnId: { $ref: '#/components/schemas/Id' }
        changeSequence: { $ref: '#/components/schemas/ChangeSequence' }
    TutorTurnRequest:
      type: object
      description: |
        `replacedTurnId` regenerates: that turn is deleted once the new one ends with text.
      required: [turnId, sessionId, chapterId, pageIds, depth, question]
      properties:
        turnId: { $ref: '#/components/schemas/Id' }
        sessionId: { $ref: '#/components/schemas/Id' }
        chapterId: { $ref: '#/components/schemas/Id' }
        pageIds: { $ref: '#/components/schemas/TutorPageIds' }
        depth: { $ref: '#/components/schemas/TutorDepth' }
        question: { type: string, minLength: 1, maxLength: 10000 }
        replacedTurnId: { $ref: '#/components/schemas/Id' }
        offset: { type: integer, minimum: 0, description: The length of the text received. }
    TutorEvent:
      type: object
      description: |
        `start` has `session`, `question` and `engine`. `token` has `text` and the `offset` at which
        it begins. `ping` has nothing. `done` has `answer`, with its citations.
      required: [type]
      properties:
        type: { type: string, enum: [start, token, ping, done] }
        session: { $ref: '#/components/schemas/TutorSession' }
        question: { $ref: '#/components/schemas/TutorMessage' }
        engine: { $ref: '#/components/schemas/StudyEngine' }
        text: { type: string }
        offset: { type: integer }
        answer: { $ref: '#/components/schemas/TutorMessage' }
    TutorSuggestionRequest:
      type: object
      required: [chapterId, pageIds]
      properties:
        chapterId: { $ref: '#/components/schemas/Id' }
        pageIds: { $ref: '#/components/schemas/TutorPageIds' }
    TutorSuggestions:
      type: object
      required: [questions]
      properties:
        questions: { type: array, items: { type: string } }

    PracticeMode:
      type: string
      description: An open question is a `typing` item, which `speaking` and `writing` attempts also answer.
      enum: [typing, speaking, writing, drawing, teaching, quiz, apply, exact]
    PracticeText: { type: string, maxLength: 10000 }
    QuizChoices:
      type: array
      description: For a multiple-choice quiz item; exactly one equals `answerKey`. Empty for a short answer.
      maxItems: 6
      items: { $ref: '#/components/schemas/PracticeText' }
    NewPracticeItem:
      type: object
      required: [chapterId, mode, prompt, sourcePageIds, passageText, createdAt]
      properties:
        chapterId: { $ref: '#/components/schemas/Id' }
        mode: { $ref: '#/components/schemas/PracticeMode' }
        prompt: { $ref: '#/components/schemas/PracticeText' }
        sourcePageIds: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/Id' } }
        passageText: { type: string, maxLength: 50000 }
        passageStart: { type: integer, minimum: 0, maximum: 100000 }
        passageEnd: { type: integer, minimum: 0, maximum: 100000 }
        choices: { $ref: '#/components/schemas/QuizChoices' }
        answerKey: { $ref: '#/components/schemas/PracticeText' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    PracticeItemUpdate:
      type: object
      properties:
        prompt: { $ref: '#/components/schemas/PracticeText' }
        choices: { $ref: '#/components/schemas/QuizChoices' }
        answerKey: { $ref: '#/components/schemas/PracticeText' }
    PracticeItem:
      type: object
      required:
        [
          id,
          chapterId,
          mode,
          prompt,
          sourcePageIds,
          passageText,
          isSourceChanged,
          createdAt,
          changeSequence,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        chapterId: { $ref: '#/components/schemas/Id' }
        mode: { $ref: '#/components/schemas/PracticeMode' }
        prompt: { $ref: '#/components/schemas/PracticeText' }
        sourcePageIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        passageText:
          type: string
          description: The words of the first source page that the item tests. Empty when it has no passage.
        passageStart:
          { type: integer, description: Where the passage stood when the item was made. }
        passageEnd: { type: integer }
        choices: { $ref: '#/components/schemas/QuizChoices' }
        answerKey:
          type: string
          description: The expected answer. When absent, answers are graded against `passageText`.
        isSourceChanged:
          type: boolean
          description: The source page has since been approved without `passageText`.
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        changeSequence: { $ref: '#/components/schemas/ChangeSequence' }

    Score: { type: integer, minimum: 0, maximum: 100 }
    OptionalScore:
      type: integer
      nullable: true
      minimum: 0
      maximum: 100
      description: Null until the attempt is graded.
    Grader:
      type: string
      description: '`device` grades exact recall and quizzes.'
      enum: [device, built_in, language_model, learner]
    LocalDate: { type: string, pattern: '^[0-9]{4}-[0-9]{2}-[0-9]{2}$' }
    UtcOffsetMinutes: { type: integer, minimum: -1440, maximum: 1440 }
    DiffToken:
      type: object
      description: "`token` is the passage's word, or the learner's when `extra`."
      required: [token, kind]
      properties:
        token: { type: string }
        kind: { type: string, enum: [ok, missing, extra, changed] }
        answerToken: { type: string, description: The learner's word in place of a `changed` one. }
    KeyPoint:
      type: object
      required: [text, isCovered]
      properties:
        text: { type: string }
        isCovered: { type: boolean }
    NewAttempt:
      type: object
      required:
        [id, itemId, mode, rawInput, confirmedText, score, localDate, utcOffsetMinutes, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        itemId: { $ref: '#/components/schemas/Id' }
        mode: { $ref: '#/components/schemas/PracticeMode' }
        rawInput: { $ref: '#/components/schemas/PracticeText' }
        confirmedText: { $ref: '#/components/schemas/PracticeText' }
        drawingKey: { $ref: '#/components/schemas/MediaKey' }
        score: { $ref: '#/components/schemas/OptionalScore' }
        gradedBy: { $ref: '#/components/schemas/Grader' }
        diff: { type: array, items: { $ref: '#/components/schemas/DiffToken' } }
        localDate: { $ref: '#/components/schemas/LocalDate' }
        utcOffsetMinutes: { $ref: '#/components/schemas/UtcOffsetMinutes' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    AttemptUpdate:
      type: object
      required: [score]
      properties:
        score: { $ref: '#/components/schemas/Score' }
    Attempt:
      type: object
      required:
        [
          id,
          itemId,
          chapterId,
          mode,
          rawInput,
          confirmedText,
          score,
          feedback,
          localDate,
          utcOffsetMinutes,
          createdAt,
          changeSequence,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        itemId: { $ref: '#/components/schemas/Id' }
        chapterId: { $ref: '#/components/schemas/Id' }
        mode: { $ref: '#/components/schemas/PracticeMode' }
        rawInput:
          { type: string, description: 'The answer as typed or recognised, before Confirm.' }
        confirmedText: { type: string }
        drawingKey: { $ref: '#/components/schemas/MediaKey' }
        score: { $ref: '#/components/schemas/OptionalScore' }
        gradedBy: { $ref: '#/components/schemas/Grader' }
        feedback: { type: string }
        keyPoints: { type: array, items: { $ref: '#/components/schemas/KeyPoint' } }
        diff: { type: array, items: { $ref: '#/components/schemas/DiffToken' } }
        localDate: { $ref: '#/components/schemas/LocalDate' }
        utcOffsetMinutes: { $ref: '#/components/schemas/UtcOffsetMinutes' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        changeSequence: { $ref: '#/components/schemas/ChangeSequence' }
    GradeRequest:
      type: object
      required: [attemptId]
      properties:
        attemptId: { $ref: '#/components/schemas/Id' }

    NewErrorEntry:
      type: object
      required: [attemptId, createdAt]
      properties:
        attemptId: { $ref: '#/components/schemas/Id' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    ErrorEntryUpdate:
      type: object
      properties:
        note: { $ref: '#/components/schemas/PracticeText' }
        resolved: { type: boolean }
        isDismissed: { type: boolean }
    ErrorEntry:
      type: object
      description: Its id derives from `attemptId`, so two devices create the same entry.
      required: [id, attemptId, itemId, note, resolved, isDismissed, createdAt, changeSequence]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        attemptId: { $ref: '#/components/schemas/Id' }
        itemId: { $ref: '#/components/schemas/Id' }
        note: { type: string }
        resolved: { type: boolean }
        isDismissed: { type: boolean, description: The learner switched it out of the notebook. }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        changeSequence: { $ref: '#/components/schemas/ChangeSequence' }

    ReviewStateUpdate:
      type: object
      required: [ease, intervalDays, repetitions, dueAt]
      properties:
        ease: { type: number, format: double, minimum: 1.3 }
        intervalDays: { type: integer, minimum: 1, maximum: 36500 }
        repetitions: { type: integer, minimum: 0, maximum: 36500 }
        dueAt: { $ref: '#/components/schemas/LocalDate' }
    NewReviewState:
      allOf:
        - $ref: '#/components/schemas/ReviewStateUpdate'
        - type: object
          required: [itemId]
          properties:
            itemId: { $ref: '#/components/schemas/Id' }
    ReviewState:
      description: A copy of what devices derive by replaying the item's attempts. Its id derives from `itemId`.
      allOf:
        - $ref: '#/components/schemas/NewReviewState'
        - type: object
          required: [id, changeSequence]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            changeSequence: { $ref: '#/components/schemas/ChangeSequence' }

    PdfPassword: { type: string, maxLength: 256, description: Never stored or logged. }
    TranscriptionPurpose:
      type: string
      description: A `recitation` favours the chapter's phrases, an `answer` only its words.
      enum: [answer, recitation]
    TranscriptionStatus:
      type: string
      enum: [pending, done, failed]
    Transcription:
      type: object
      required: [id, status, text]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        status: { $ref: '#/components/schemas/TranscriptionStatus' }
        text: { type: string, description: 'Empty until `done`, and for silence.' }
        errorCode: { $ref: '#/components/schemas/ErrorCode' }
    SpeechStatus:
      type: object
      required: [isAvailable]
      properties:
        isAvailable: { type: boolean }
    PenInput:
      type: object
      required: [chapterId, strokes]
      properties:
        chapterId: { $ref: '#/components/schemas/Id' }
        strokes:
          type: array
          description: In writing order. A stroke lists `[x, y]` in screen points, with y growing downwards.
          minItems: 1
          items:
            type: array
            minItems: 1
            items:
              type: array
              minItems: 2
              maxItems: 2
              items: { type: number, format: double, minimum: 0, maximum: 100000 }
    Handwriting:
      type: object
      required: [text]
      properties:
        text: { type: string }
    Drawing:
      type: object
      required: [drawingKey, labels]
      properties:
        drawingKey: { $ref: '#/components/schemas/MediaKey' }
        labels: { type: array, items: { type: string } }

    PdfOutline:
      type: object
      required: [pageLabels]
      properties:
        pageLabels:
          type: array
          description: One per page; its label in the PDF, else its position.
          items: { type: string }
    PdfPreview:
      type: object
      required: [pageIndex, jpeg]
      properties:
        pageIndex: { type: integer }
        jpeg: { type: string, format: byte }
    PdfRange:
      type: object
      required: [firstPageIndex, pageCount, firstSortOrder]
      properties:
        password: { $ref: '#/components/schemas/PdfPassword' }
        firstPageIndex: { type: integer, minimum: 0 }
        pageCount: { type: integer, minimum: 1 }
        firstSortOrder: { $ref: '#/components/schemas/SortOrder' }
