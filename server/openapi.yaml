openapi: 3.0.3
info:
  title: Isletta API
  version: 1.0.0
paths:
  /addresses:
    get:
      operationId: addressesList
      description: Lists the user's addresses, the most recently saved or used one
        first.
      tags:
      - addresses
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Address'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /addresses/{id}:
    put:
      operationId: addressesUpdate
      description: Adds or edits an address.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - addresses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AddressRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Address'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: addressesDestroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - addresses
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /admin/staff:
    get:
      operationId: adminStaffList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - admin
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedStaffAccountList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /admin/staff-applications:
    get:
      operationId: adminStaffApplicationsList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - admin
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPendingStaffApplicationList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /admin/staff-applications/{id}/approve:
    post:
      operationId: adminStaffApplicationsApproveCreate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this staff application.
        required: true
      tags:
      - admin
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /admin/staff-applications/{id}/reject:
    post:
      operationId: adminStaffApplicationsRejectCreate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this staff application.
        required: true
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StaffDecisionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /admin/staff/{id}/revoke:
    post:
      operationId: adminStaffRevokeCreate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this user.
        required: true
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StaffDecisionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /admin/summary:
    get:
      operationId: adminSummaryRetrieve
      description: Counts what is waiting for an admin.
      tags:
      - admin
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminSummary'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /articles:
    get:
      operationId: articlesList
      description: Lists articles, newest first. Topic justDiagnosed is a series,
        and is listed oldest first.
      parameters:
      - in: query
        name: author
        schema:
          type: string
          format: uuid
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: language
        schema:
          type: string
          enum:
          - en
          - zh-CN
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: topic
        schema:
          type: string
          enum:
          - everyday
          - exercise
          - feelings
          - food
          - justDiagnosed
          - lowsAndHighs
          - numbers
      tags:
      - articles
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedArticleSummaryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /articles/{id}:
    get:
      operationId: articlesRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - articles
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Article'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: articlesUpdate
      description: Publishes an article under a client-generated id, or edits the
        user's own.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - articles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ArticleRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Article'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: articlesDestroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - articles
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/code:
    post:
      operationId: authCodeCreate
      description: Sends a sign-in code, and returns the number that it went to as
        E.164.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Phone'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/refresh:
    post:
      operationId: authRefreshCreate
      description: Revokes the refresh token and returns a new pair.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/sign-in:
    post:
      operationId: authSignInCreate
      description: Exchanges a sign-in code for tokens.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/sign-out:
    post:
      operationId: authSignOutCreate
      description: Revokes the refresh token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /blocked-members:
    get:
      operationId: blockedMembersList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - blocked-members
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMemberBlockList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /blocked-members/{id}:
    put:
      operationId: blockedMembersUpdate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocked-members
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: blockedMembersDestroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocked-members
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /care-plans/{planId}:
    put:
      operationId: carePlansUpdate
      description: Sets the interval and notes, and optionally moves the scheduled
        follow-up.
      parameters:
      - in: path
        name: planId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - care-plans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CarePlanChangeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CarePlan'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /care-plans/{planId}/check-ins:
    post:
      operationId: carePlansCheckInsCreate
      description: Records an unscheduled contact. The next follow-up keeps its date.
      parameters:
      - in: path
        name: planId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - care-plans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CheckInRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FollowUp'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /care-plans/{planId}/end:
    post:
      operationId: carePlansEndCreate
      description: Ends the plan, for the profile's owner or the plan's staff member.
      parameters:
      - in: path
        name: planId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - care-plans
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /cart-quote:
    post:
      operationId: cartQuoteCreate
      description: Returns the current prices, stock and limits of a cart's products.
        Changes nothing.
      tags:
      - cart-quote
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CartRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CartQuote'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /catalog/products:
    get:
      operationId: catalogProductsList
      description: Lists all products, inactive ones included.
      parameters:
      - in: query
        name: category
        schema:
          type: string
          enum:
          - book
          - cgm
          - geneTest
          - insurance
          - lancetInjection
          - meter
          - pump
          - service
          - video
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: search
        schema:
          type: string
      tags:
      - catalog
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedProductList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /catalog/products/{id}:
    get:
      operationId: catalogProductsRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - catalog
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CatalogProduct'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: catalogProductsUpdate
      description: Adds or edits a product. Without `stockEdit` its stock stays as
        it is.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - catalog
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CatalogProductRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CatalogProduct'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /catalog/products/{id}/image:
    put:
      operationId: catalogProductsImageUpdate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - catalog
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ProductImageRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: catalogProductsImageDestroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - catalog
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /comments/{id}:
    delete:
      operationId: commentsDestroy
      description: Deletes a comment, for its author or an admin.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - comments
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /config:
    get:
      operationId: configRetrieve
      description: Returns the operator's settings that the app caches.
      tags:
      - config
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AppConfig'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /consultations:
    get:
      operationId: consultationsList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - consultations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedConsultationList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: consultationsCreate
      description: Opens a consultation about a profile that the user owns.
      tags:
      - consultations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewConsultationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Consultation'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /consultations/{consultationId}:
    get:
      operationId: consultationsRetrieve
      parameters:
      - in: path
        name: consultationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - consultations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Consultation'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /consultations/{consultationId}/accept:
    post:
      operationId: consultationsAcceptCreate
      parameters:
      - in: path
        name: consultationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - consultations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Consultation'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /consultations/{consultationId}/attachment:
    get:
      operationId: consultationsAttachmentRetrieve
      parameters:
      - in: path
        name: consultationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - consultations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GlucoseAttachment'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /consultations/{consultationId}/close:
    post:
      operationId: consultationsCloseCreate
      parameters:
      - in: path
        name: consultationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - consultations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Consultation'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /consultations/{consultationId}/messages:
    get:
      operationId: consultationsMessagesRetrieve
      description: Lists the messages after id `after`, oldest first.
      parameters:
      - in: query
        name: after
        schema:
          type: integer
          minimum: 0
          default: 0
        description: The last known message id.
      - in: path
        name: consultationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - consultations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagePage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: consultationsMessagesCreate
      description: Stores and broadcasts a message, once for each `clientId`.
      parameters:
      - in: path
        name: consultationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - consultations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MessageRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /consultations/{consultationId}/rating:
    put:
      operationId: consultationsRatingUpdate
      description: Sets the owner's rating of a closed consultation.
      parameters:
      - in: path
        name: consultationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - consultations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConsultationRatingRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Consultation'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /consultations/{consultationId}/read-position:
    put:
      operationId: consultationsReadPositionUpdate
      parameters:
      - in: path
        name: consultationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - consultations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReadPositionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /consultations/assigned:
    get:
      operationId: consultationsAssignedList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          enum:
          - assigned
          - closed
          - open
      tags:
      - consultations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedConsultationList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /consultations/duty-status:
    get:
      operationId: consultationsDutyStatusRetrieve
      description: Returns the staff member's on-duty switch and workload.
      tags:
      - consultations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DutyStatus'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: consultationsDutyStatusUpdate
      tags:
      - consultations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DutyStatusRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DutyStatus'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /consultations/queue:
    get:
      operationId: consultationsQueueList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - consultations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedQueuedConsultationList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /custom-foods:
    get:
      operationId: customFoodsRetrieve
      description: Lists the user's custom foods that changed after `cursor`, deleted
        ones included.
      parameters:
      - in: query
        name: cursor
        schema:
          type: integer
          maximum: 9007199254740992
          minimum: 0
          format: int64
          default: 0
      tags:
      - custom-foods
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomFoodChanges'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: customFoodsCreate
      description: Creates, edits or deletes a custom food, and returns its newest
        version.
      tags:
      - custom-foods
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CustomFoodRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomFood'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /follow-ups/{followUpId}:
    put:
      operationId: followUpsUpdate
      description: Replaces the follow-up's notes.
      parameters:
      - in: path
        name: followUpId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - follow-ups
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FollowUpRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FollowUp'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /follow-ups/{followUpId}/complete:
    post:
      operationId: followUpsCompleteCreate
      description: Marks the scheduled follow-up done, and schedules the next one.
      parameters:
      - in: path
        name: followUpId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - follow-ups
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FollowUpRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FollowUp'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /food-changes:
    get:
      operationId: foodChangesRetrieve
      description: Lists the foods that admins changed after `cursor`. Unchanged seed
        foods are left out.
      parameters:
      - in: query
        name: cursor
        schema:
          type: integer
          maximum: 9007199254740992
          minimum: 0
          format: int64
          default: 0
      tags:
      - food-changes
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FoodChanges'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /foods/{id}:
    get:
      operationId: foodsRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[a-z0-9-]{1,80}$
        required: true
      tags:
      - foods
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Food'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: foodsUpdate
      description: Adds, edits, retires or restores a food of the shared library.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[a-z0-9-]{1,80}$
        required: true
      tags:
      - foods
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FoodRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Food'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: healthRetrieve
      description: Succeeds if the database answers.
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invitations/redeem:
    post:
      operationId: invitationsRedeemCreate
      description: Exchanges an invitation code for access to its profile.
      tags:
      - invitations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvitationCodeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /lectures:
    get:
      operationId: lecturesList
      description: 'Lists lectures by start time: earliest first, or with `host` latest
        first.'
      parameters:
      - in: query
        name: before
        schema:
          type: string
          format: date-time
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: ended
        schema:
          type: boolean
      - in: query
        name: host
        schema:
          type: string
          format: uuid
      - in: query
        name: since
        schema:
          type: string
          format: date-time
      tags:
      - lectures
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLectureList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /lectures/{id}:
    get:
      operationId: lecturesRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - lectures
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Lecture'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: lecturesUpdate
      description: Schedules a lecture under a client-generated id, or edits the user's
        own.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - lectures
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LectureRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Lecture'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: lecturesDestroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - lectures
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /lectures/{id}/end:
    post:
      operationId: lecturesEndCreate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - lectures
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Lecture'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: meRetrieve
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: mePartialUpdate
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUserRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: meDestroy
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/caregivers:
    get:
      operationId: meCaregiversList
      description: Lists the caregivers of every profile that the user owns.
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/AccountCaregiver'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/staff-application:
    get:
      operationId: meStaffApplicationRetrieve
      description: Returns the user's latest application.
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LatestStaffApplication'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: meStaffApplicationCreate
      description: Applies for verification. The user's role changes only when an
        admin approves.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StaffApplicationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffApplication'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: meStaffApplicationDestroy
      description: Withdraws a pending application, and returns unverified staff to
        the patient role.
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /membership:
    get:
      operationId: membershipRetrieve
      tags:
      - membership
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnMembership'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: membershipCreate
      description: Requests lifetime membership.
      tags:
      - membership
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: membershipDestroy
      description: Withdraws the request.
      tags:
      - membership
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /memberships:
    get:
      operationId: membershipsList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          enum:
          - active
          - requested
      tags:
      - memberships
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMembershipList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /memberships/{userId}:
    delete:
      operationId: membershipsDestroy
      description: Removes a request. The user can make another.
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - memberships
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /memberships/{userId}/activate:
    post:
      operationId: membershipsActivateCreate
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - memberships
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/posts:
    get:
      operationId: moderationPostsList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - moderation
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedModerationPostList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/posts/{id}:
    delete:
      operationId: moderationPostsDestroy
      description: Deletes any post, and notifies its author.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - moderation
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/posts/{id}/restore:
    post:
      operationId: moderationPostsRestoreCreate
      description: Makes a post visible, dismisses its reports, and notifies its author.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - moderation
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications:
    get:
      operationId: notificationsList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - notifications
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/{id}/read:
    post:
      operationId: notificationsReadCreate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this notification.
        required: true
      tags:
      - notifications
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/read-all:
    post:
      operationId: notificationsReadAllCreate
      tags:
      - notifications
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/unread:
    get:
      operationId: notificationsUnreadRetrieve
      tags:
      - notifications
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadNotifications'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /nutrition-labels:
    post:
      operationId: nutritionLabelsCreate
      description: Reads the carbohydrate figure from a photo of a nutrition label.
        Stores nothing.
      tags:
      - nutrition-labels
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/LabelPhotoRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LabelResult'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /order-queue:
    get:
      operationId: orderQueueList
      description: 'Lists all users'' orders: unpaid ones for staff, and any for an
        admin.'
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          enum:
          - cancelled
          - completed
          - confirmed
          - paid
          - requested
          - shipped
      tags:
      - order-queue
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOrderList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /orders:
    get:
      operationId: ordersList
      description: Lists the user's own orders, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - orders
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOrderList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: ordersCreate
      description: Requests an order and reserves its stock. A repeated `id` returns
        the existing order.
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewOrderRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /orders/{id}:
    get:
      operationId: ordersRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /orders/{id}/status:
    put:
      operationId: ordersStatusUpdate
      description: Moves the order to one of its `nextStatuses`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderStatusRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients:
    get:
      operationId: patientsList
      description: Lists the caller's patients, with missed and due follow-ups first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      tags:
      - patients
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPatientSummaryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients/{patientId}:
    get:
      operationId: patientsRetrieve
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Patient'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients/{patientId}/care-plans:
    post:
      operationId: patientsCarePlansCreate
      description: Starts the intensive month. The caller must be assigned to the
        patient's consultation.
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewCarePlanRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CarePlan'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /photo-carbs:
    post:
      operationId: photoCarbsCreate
      description: Estimates the foods in a meal photo, for the user to review.
      tags:
      - photo-carbs
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/MealPhotoRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoCarbs'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /photo-carbs/{id}/confirm:
    post:
      operationId: photoCarbsConfirmCreate
      description: Stores the reviewed items. A repeated request replaces them.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photo-carbs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConfirmationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoEstimate'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /photo-carbs/{id}/image:
    get:
      operationId: photoCarbsImageRetrieve
      description: Returns a meal photo to the profile's owner or an invited caregiver.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photo-carbs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /post-images:
    post:
      operationId: postImagesCreate
      description: Stores one image for the `imageIds` of a new post.
      tags:
      - post-images
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PostImageRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostImage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /post-images/{id}:
    get:
      operationId: postImagesRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - post-images
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /post-images/{id}/thumbnail:
    get:
      operationId: postImagesThumbnailRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - post-images
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /posts:
    get:
      operationId: postsList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: own
        schema:
          type: boolean
      - in: query
        name: role
        schema:
          type: string
          enum:
          - counsellor
          - dietitian
          - doctor
          - educator
          - experienced
          - newlyDiagnosed
          - nurse
          - staff
      - in: query
        name: topic
        schema:
          type: string
          enum:
          - devices
          - everyday
          - exercise
          - feelings
          - food
          - justDiagnosed
          - school
      tags:
      - posts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPostList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: postsCreate
      description: Publishes a post, or sends it to review if it has a phone number
        or a link.
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PostRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /posts/{id}:
    get:
      operationId: postsRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: postsDestroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /posts/{id}/comments:
    get:
      operationId: postsCommentsList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCommentList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: postsCommentsCreate
      description: Adds a comment, unless it has a phone number or a link.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CommentRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Comment'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /posts/{id}/like:
    put:
      operationId: postsLikeUpdate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PostLikeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /posts/{id}/reports:
    post:
      operationId: postsReportsCreate
      description: Reports a post. Reports by three users hide it until an admin has
        reviewed it.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PostReportRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /products:
    get:
      operationId: productsList
      description: Lists the products on sale, newest first.
      parameters:
      - in: query
        name: category
        schema:
          type: string
          enum:
          - book
          - cgm
          - geneTest
          - insurance
          - lancetInjection
          - meter
          - pump
          - service
          - video
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: search
        schema:
          type: string
      tags:
      - products
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedProductList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /products/{id}:
    get:
      operationId: productsRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - products
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /products/{id}/image:
    get:
      operationId: productsImageRetrieve
      description: Also serves the picture of an inactive product, which carts and
        orders still show.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - products
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /profiles:
    get:
      operationId: profilesList
      tags:
      - profiles
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: profilesCreate
      tags:
      - profiles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /profiles/{id}:
    get:
      operationId: profilesRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this patient profile.
        required: true
      tags:
      - profiles
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: profilesPartialUpdate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this patient profile.
        required: true
      tags:
      - profiles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: profilesDestroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this patient profile.
        required: true
      tags:
      - profiles
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /profiles/{profileId}/care-plans:
    get:
      operationId: profilesCarePlansList
      description: Lists the profile's plans for its members, newest first.
      parameters:
      - in: path
        name: profileId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - profiles
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/CarePlan'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /profiles/{profileId}/caregivers/{userId}:
    put:
      operationId: profilesCaregiversUpdate
      description: Changes a caregiver's role.
      parameters:
      - in: path
        name: profileId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - profiles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CaregiverRoleRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: profilesCaregiversDestroy
      description: 'Ends a caregiver''s access: the owner revokes it, or the caregiver
        leaves.'
      parameters:
      - in: path
        name: profileId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - profiles
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /profiles/{profileId}/devices:
    get:
      operationId: profilesDevicesList
      parameters:
      - in: path
        name: profileId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - profiles
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Device'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /profiles/{profileId}/devices/{deviceId}:
    put:
      operationId: profilesDevicesUpdate
      parameters:
      - in: path
        name: deviceId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: profileId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - profiles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DevicePairingRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Device'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: profilesDevicesPartialUpdate
      parameters:
      - in: path
        name: deviceId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: profileId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - profiles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedDeviceChangeRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Device'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: profilesDevicesDestroy
      parameters:
      - in: path
        name: deviceId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: profileId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - profiles
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /profiles/{profileId}/entries:
    get:
      operationId: profilesEntriesList
      description: Lists the entries of a range of the patient's local days, by day
        and then time.
      parameters:
      - in: query
        name: first_day
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: last_day
        schema:
          type: string
          format: date
        description: Inclusive; at most 31 days in all.
        required: true
      - in: path
        name: profileId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - profiles
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ReadOnlyEntry'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /profiles/{profileId}/invitations:
    post:
      operationId: profilesInvitationsCreate
      description: Creates an expiring single-use code.
      parameters:
      - in: path
        name: profileId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - profiles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CaregiverRoleRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CreatedInvitation'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /profiles/{profileId}/invitations/{invitationId}:
    delete:
      operationId: profilesInvitationsDestroy
      description: Withdraws an open invitation.
      parameters:
      - in: path
        name: invitationId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: profileId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - profiles
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /profiles/{profileId}/sharing:
    get:
      operationId: profilesSharingRetrieve
      description: Lists the profile's caregivers, care team and open invitations.
      parameters:
      - in: path
        name: profileId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - profiles
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Sharing'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sync:
    post:
      operationId: syncCreate
      description: Uploads pending entries and downloads the changes after `cursor`.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncResponse'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    AccountCaregiver:
      type: object
      properties:
        role:
          enum:
          - editor
          - viewer
          type: string
        userId:
          type: string
          format: uuid
        displayName:
          type: string
        phone:
          type: string
          nullable: true
          readOnly: true
          description: Null for everyone but the owner.
        id:
          type: string
          format: uuid
          description: Of the grant.
        profileName:
          type: string
      required:
      - displayName
      - id
      - phone
      - profileName
      - role
      - userId
    Address:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        recipientName:
          type: string
          maxLength: 40
        phone:
          type: string
          maxLength: 40
        region:
          type: string
          maxLength: 100
        street:
          type: string
          maxLength: 200
      required:
      - id
      - phone
      - recipientName
      - region
      - street
    AddressRequest:
      type: object
      properties:
        recipientName:
          type: string
          minLength: 1
          maxLength: 40
        phone:
          type: string
          minLength: 1
          maxLength: 40
        region:
          type: string
          minLength: 1
          maxLength: 100
        street:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - phone
      - recipientName
      - region
      - street
    AdminSummary:
      type: object
      properties:
        staffApplicationCount:
          type: integer
        postCount:
          type: integer
        orderCount:
          type: integer
        membershipRequestCount:
          type: integer
      required:
      - membershipRequestCount
      - orderCount
      - postCount
      - staffApplicationCount
    AppConfig:
      type: object
      properties:
        helplinePhone:
          type: string
        emergencyPhone:
          type: string
        clinicName:
          type: string
        clinicAddress:
          type: string
        clinicPhone:
          type: string
        bankTransferDetails:
          type: string
      required:
      - bankTransferDetails
      - clinicAddress
      - clinicName
      - clinicPhone
      - emergencyPhone
      - helplinePhone
    Article:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        author:
          allOf:
          - $ref: '#/components/schemas/PublicUser'
          readOnly: true
        title:
          type: string
          maxLength: 120
        summary:
          type: string
          maxLength: 200
        topic:
          enum:
          - justDiagnosed
          - lowsAndHighs
          - food
          - numbers
          - exercise
          - everyday
          - feelings
          type: string
        coverIndex:
          type: integer
          maximum: 3
          minimum: 0
        language:
          enum:
          - en
          - zh-CN
          type: string
          readOnly: true
        readingMinutes:
          type: integer
          readOnly: true
        publishedAt:
          type: string
          format: date-time
        body:
          type: string
          description: Markdown
          maxLength: 20000
      required:
      - author
      - body
      - coverIndex
      - id
      - language
      - readingMinutes
      - summary
      - title
      - topic
    ArticleRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        summary:
          type: string
          minLength: 1
          maxLength: 200
        topic:
          enum:
          - justDiagnosed
          - lowsAndHighs
          - food
          - numbers
          - exercise
          - everyday
          - feelings
          type: string
        coverIndex:
          type: integer
          maximum: 3
          minimum: 0
        publishedAt:
          type: string
          format: date-time
        body:
          type: string
          minLength: 1
          description: Markdown
          maxLength: 20000
      required:
      - body
      - coverIndex
      - summary
      - title
      - topic
    ArticleSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        author:
          allOf:
          - $ref: '#/components/schemas/PublicUser'
          readOnly: true
        title:
          type: string
          maxLength: 120
        summary:
          type: string
          maxLength: 200
        topic:
          enum:
          - justDiagnosed
          - lowsAndHighs
          - food
          - numbers
          - exercise
          - everyday
          - feelings
          type: string
        coverIndex:
          type: integer
          maximum: 3
          minimum: 0
        language:
          enum:
          - en
          - zh-CN
          type: string
          readOnly: true
        readingMinutes:
          type: integer
          readOnly: true
        publishedAt:
          type: string
          format: date-time
      required:
      - author
      - coverIndex
      - id
      - language
      - readingMinutes
      - summary
      - title
      - topic
    AttachedReading:
      type: object
      description: A field without a value is omitted.
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - glucose
          - insulin
          - carbs
          - exercise
          - note
          - ketones
          type: string
        time:
          type: string
          format: date-time
        utcOffsetMinutes:
          type: integer
          maximum: 840
          minimum: -720
        glucoseMmol:
          type: number
          format: double
        readingKind:
          enum:
          - meter
          - sensor
          - ''
          type: string
        deviceLimitExceeded:
          enum:
          - low
          - high
          - ''
          type: string
      required:
      - glucoseMmol
      - id
      - time
      - type
      - utcOffsetMinutes
    CarbsRange:
      type: object
      properties:
        lowG:
          type: integer
        highG:
          type: integer
      required:
      - highG
      - lowG
    CarePlan:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        phase:
          enum:
          - intensive
          - followUp
          - ended
          type: string
          readOnly: true
        intensiveStart:
          type: string
          format: date
          readOnly: true
        intervalMonths:
          type: integer
          readOnly: true
        nextFollowUp:
          type: string
          format: date
          readOnly: true
          nullable: true
          description: Provisional while intensive; null once ended.
        endDate:
          type: string
          format: date
          readOnly: true
          nullable: true
        notes:
          type: string
          readOnly: true
        staff:
          allOf:
          - $ref: '#/components/schemas/PublicUser'
          nullable: true
        followUps:
          type: array
          items:
            $ref: '#/components/schemas/FollowUp'
          description: Newest first.
      required:
      - endDate
      - followUps
      - id
      - intensiveStart
      - intervalMonths
      - nextFollowUp
      - notes
      - phase
      - staff
    CarePlanChangeRequest:
      type: object
      properties:
        intervalMonths:
          type: integer
          maximum: 3
          minimum: 1
        notes:
          type: string
          maxLength: 2000
        nextFollowUp:
          type: string
          format: date
      required:
      - intervalMonths
    Caregiver:
      type: object
      properties:
        role:
          enum:
          - editor
          - viewer
          type: string
        userId:
          type: string
          format: uuid
        displayName:
          type: string
        phone:
          type: string
          nullable: true
          readOnly: true
          description: Null for everyone but the owner.
      required:
      - displayName
      - phone
      - role
      - userId
    CaregiverRoleRequest:
      type: object
      properties:
        role:
          enum:
          - editor
          - viewer
          type: string
      required:
      - role
    CartQuote:
      type: object
      properties:
        isMember:
          type: boolean
        lines:
          type: array
          items:
            $ref: '#/components/schemas/QuoteLine'
        existingOrder:
          allOf:
          - $ref: '#/components/schemas/Order'
          nullable: true
          description: Set if the cart was ordered but the response was lost.
      required:
      - existingOrder
      - isMember
      - lines
    CartRequest:
      type: object
      properties:
        orderId:
          type: string
          format: uuid
          description: The id that the cart's order will have.
        productIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10
      required:
      - orderId
      - productIds
    CatalogProduct:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        category:
          enum:
          - cgm
          - meter
          - lancetInjection
          - pump
          - video
          - service
          - insurance
          - geneTest
          - book
          type: string
        name:
          type: string
          maxLength: 80
        brand:
          type: string
          maxLength: 40
        description:
          type: string
          maxLength: 2000
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,2})?$
          description: CNY
        memberPrice:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,2})?$
          description: CNY
        stock:
          type: integer
          readOnly: true
          description: Units that no order has reserved.
        active:
          type: boolean
        imagePath:
          type: string
          nullable: true
          readOnly: true
        maxQuantity:
          type: integer
          description: The most units that one account may hold in its unpaid orders
            together.
          readOnly: true
        requiresShipping:
          type: boolean
          readOnly: true
        videoUrl:
          oneOf:
          - type: string
            format: uri
            maxLength: 500
          - type: string
            maxLength: 0
      required:
      - brand
      - category
      - description
      - id
      - imagePath
      - maxQuantity
      - memberPrice
      - name
      - price
      - requiresShipping
      - stock
    CatalogProductRequest:
      type: object
      properties:
        category:
          enum:
          - cgm
          - meter
          - lancetInjection
          - pump
          - video
          - service
          - insurance
          - geneTest
          - book
          type: string
        name:
          type: string
          minLength: 1
          maxLength: 80
        brand:
          type: string
          minLength: 1
          maxLength: 40
        description:
          type: string
          minLength: 1
          maxLength: 2000
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,2})?$
          description: CNY
        memberPrice:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,2})?$
          description: CNY
        active:
          type: boolean
        videoUrl:
          oneOf:
          - type: string
            format: uri
            maxLength: 500
          - type: string
            maxLength: 0
        stockEdit:
          allOf:
          - $ref: '#/components/schemas/StockEditRequest'
          writeOnly: true
      required:
      - brand
      - category
      - description
      - memberPrice
      - name
      - price
    CheckInRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client.
        notes:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - id
      - notes
    Comment:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client, so that a retry is harmless.
        author:
          allOf:
          - $ref: '#/components/schemas/CommunityMember'
          readOnly: true
        authorTag:
          enum:
          - newlyDiagnosed
          - experienced
          - none
          - null
          type: string
          readOnly: true
          nullable: true
        text:
          type: string
          maxLength: 500
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - author
      - authorTag
      - createdAt
      - id
      - text
    CommentRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client, so that a retry is harmless.
        text:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - id
      - text
    CommunityMember:
      type: object
      description: '`displayName` is empty if the member has changed it to a phone
        number or a link.'
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        displayName:
          type: string
          readOnly: true
        staffKind:
          enum:
          - doctor
          - nurse
          - educator
          - dietitian
          - counsellor
          - null
          type: string
          nullable: true
          readOnly: true
      required:
      - displayName
      - id
      - staffKind
    ConfirmationRequest:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/MealItemRequest'
          maxItems: 50
          minItems: 1
      required:
      - items
    Consultation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patient:
          $ref: '#/components/schemas/ConsultationPatient'
        staffUser:
          allOf:
          - $ref: '#/components/schemas/PublicUser'
          nullable: true
        status:
          enum:
          - open
          - assigned
          - closed
          type: string
        subject:
          type: string
          maxLength: 80
        channelId:
          type: string
          description: The name of the Channels group that the chat's sockets join.
          readOnly: true
        rating:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
        unreadCount:
          type: integer
          readOnly: true
        openedAt:
          type: string
          format: date-time
        lastActivityAt:
          type: string
          format: date-time
        escalatedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - channelId
      - patient
      - staffUser
      - subject
      - unreadCount
    ConsultationPatient:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client.
        name:
          type: string
          maxLength: 40
        birthDate:
          type: string
          format: date
        diagnosisDate:
          type: string
          format: date
        unit:
          enum:
          - mmolL
          - mgdL
          type: string
        targetLow:
          type: number
          format: double
          maximum: 8
          minimum: 3.2778
        targetHigh:
          type: number
          format: double
          maximum: 15
          minimum: 6
        shareLogWithCareTeam:
          type: boolean
      required:
      - birthDate
      - diagnosisDate
      - id
      - name
      - targetHigh
      - targetLow
    ConsultationRatingRequest:
      type: object
      properties:
        rating:
          type: integer
          maximum: 5
          minimum: 1
      required:
      - rating
    CreatedInvitation:
      type: object
      properties:
        invitation:
          $ref: '#/components/schemas/Invitation'
        code:
          type: string
          description: Returned only once.
      required:
      - code
      - invitation
    CustomFood:
      type: object
      description: A user's private food. Nutrients are per `basis`, and an unknown
        one is omitted.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        basis:
          enum:
          - per100g
          - perServing
          type: string
        servingGrams:
          type: number
          format: double
          maximum: 5000
          minimum: 0.1
        carbsG:
          type: number
          format: double
          maximum: 500
          minimum: 0
        fibreG:
          type: number
          format: double
          maximum: 500
          minimum: 0
        proteinG:
          type: number
          format: double
          maximum: 500
          minimum: 0
        fatG:
          type: number
          format: double
          maximum: 500
          minimum: 0
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
      required:
      - basis
      - carbsG
      - id
      - name
      - updatedAt
    CustomFoodChanges:
      type: object
      properties:
        cursor:
          type: integer
        hasMore:
          type: boolean
        changes:
          type: array
          items:
            $ref: '#/components/schemas/CustomFood'
      required:
      - changes
      - cursor
      - hasMore
    CustomFoodRequest:
      type: object
      description: A user's private food. Nutrients are per `basis`, and an unknown
        one is omitted.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 200
        basis:
          enum:
          - per100g
          - perServing
          type: string
        servingGrams:
          type: number
          format: double
          maximum: 5000
          minimum: 0.1
        carbsG:
          type: number
          format: double
          maximum: 500
          minimum: 0
        fibreG:
          type: number
          format: double
          maximum: 500
          minimum: 0
        proteinG:
          type: number
          format: double
          maximum: 500
          minimum: 0
        fatG:
          type: number
          format: double
          maximum: 500
          minimum: 0
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
      required:
      - basis
      - carbsG
      - id
      - name
      - updatedAt
    Customer:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        displayName:
          type: string
          maxLength: 40
        phone:
          type: string
          description: E.164
          maxLength: 16
      required:
      - id
      - phone
    Device:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        profileId:
          type: string
          format: uuid
          readOnly: true
        kind:
          enum:
          - meter
          - cgm
          type: string
          readOnly: true
        model:
          type: string
          readOnly: true
        serial:
          type: string
          readOnly: true
        name:
          type: string
          readOnly: true
        lastSyncAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        reassignedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          description: Earlier readings belong to another profile.
      required:
      - id
      - kind
      - lastSyncAt
      - model
      - name
      - profileId
      - reassignedAt
      - serial
    DevicePairingRequest:
      type: object
      properties:
        kind:
          enum:
          - meter
          - cgm
          type: string
        model:
          type: string
          minLength: 1
          maxLength: 80
        serial:
          type: string
          maxLength: 80
        shouldReassign:
          type: boolean
          default: false
          description: Confirms taking the device over from another profile.
      required:
      - kind
      - model
      - serial
    DutyStatus:
      type: object
      properties:
        isOnDuty:
          type: boolean
        waitingCount:
          type: integer
          readOnly: true
        assignedCount:
          type: integer
          readOnly: true
        unreadCount:
          type: integer
          readOnly: true
          description: Assigned consultations with an unread message.
      required:
      - assignedCount
      - isOnDuty
      - unreadCount
      - waitingCount
    DutyStatusRequest:
      type: object
      properties:
        isOnDuty:
          type: boolean
      required:
      - isOnDuty
    EntryAuthor:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        displayName:
          type: string
          maxLength: 40
      required:
      - id
    EntryResult:
      type: object
      properties:
        id:
          type: string
          format: uuid
          nullable: true
          description: Null if the entry's id is invalid.
        status:
          enum:
          - accepted
          - superseded
          - rejected
          type: string
        entry:
          allOf:
          - $ref: '#/components/schemas/LogEntry'
          description: The server's version, if superseded.
        code:
          type: string
          description: The reason, if rejected.
      required:
      - id
      - status
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fieldErrors:
          type: object
          additionalProperties: {}
          description: Error codes by field name.
      required:
      - code
      - message
    EstimatedItem:
      type: object
      properties:
        foodId:
          type: string
        name:
          type: string
          description: In the user's language.
        carbsPer100g:
          type: number
          format: double
        grams:
          type: integer
        carbsG:
          type: number
          format: double
        alternatives:
          type: array
          items:
            $ref: '#/components/schemas/FoodCandidate'
          description: Most likely first.
      required:
      - alternatives
      - carbsG
      - carbsPer100g
      - foodId
      - grams
      - name
    FollowUp:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        dueDate:
          type: string
          format: date
          readOnly: true
        doneAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        status:
          enum:
          - scheduled
          - done
          - missed
          type: string
          readOnly: true
        notes:
          type: string
          maxLength: 2000
      required:
      - doneAt
      - dueDate
      - id
      - notes
      - status
    FollowUpRequest:
      type: object
      properties:
        notes:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - notes
    Food:
      type: object
      description: A food of the shared library. An unknown nutrient is omitted.
      properties:
        id:
          type: string
          readOnly: true
        name:
          type: string
          maxLength: 200
        nameZh:
          type: string
          maxLength: 200
        aliases:
          type: array
          items:
            type: string
            maxLength: 200
          maxItems: 40
        carbsPer100g:
          type: number
          format: double
          maximum: 100
          minimum: 0
        fibrePer100g:
          type: number
          format: double
          maximum: 100
          minimum: 0
        proteinPer100g:
          type: number
          format: double
          maximum: 100
          minimum: 0
        fatPer100g:
          type: number
          format: double
          maximum: 100
          minimum: 0
        category:
          enum:
          - grains
          - bread
          - dishes
          - takeaway
          - meat
          - dairy
          - vegetables
          - fruit
          - legumesNuts
          - snacks
          - sweets
          - drinks
          - condiments
          - lowTreatments
          - other
          type: string
        state:
          enum:
          - raw
          - dry
          - cooked
          - asEaten
          type: string
        source:
          enum:
          - usda
          - tfda
          - sg
          - cofid
          - mext
          - recipe
          - admin
          type: string
          readOnly: true
        fibreConvention:
          enum:
          - included
          - excluded
          - unspecified
          type: string
        portions:
          type: array
          items:
            $ref: '#/components/schemas/Portion'
          maxItems: 8
        recipe:
          type: array
          items:
            $ref: '#/components/schemas/Ingredient'
          readOnly: true
        retired:
          type: boolean
      required:
      - carbsPer100g
      - category
      - fibreConvention
      - id
      - name
      - portions
      - recipe
      - source
      - state
    FoodCandidate:
      type: object
      properties:
        foodId:
          type: string
        name:
          type: string
          description: In the user's language.
        carbsPer100g:
          type: number
          format: double
      required:
      - carbsPer100g
      - foodId
      - name
    FoodChanges:
      type: object
      properties:
        cursor:
          type: integer
        hasMore:
          type: boolean
        changes:
          type: array
          items:
            $ref: '#/components/schemas/Food'
      required:
      - changes
      - cursor
      - hasMore
    FoodRequest:
      type: object
      description: A food of the shared library. An unknown nutrient is omitted.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        nameZh:
          type: string
          maxLength: 200
        aliases:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 200
          maxItems: 40
        carbsPer100g:
          type: number
          format: double
          maximum: 100
          minimum: 0
        fibrePer100g:
          type: number
          format: double
          maximum: 100
          minimum: 0
        proteinPer100g:
          type: number
          format: double
          maximum: 100
          minimum: 0
        fatPer100g:
          type: number
          format: double
          maximum: 100
          minimum: 0
        category:
          enum:
          - grains
          - bread
          - dishes
          - takeaway
          - meat
          - dairy
          - vegetables
          - fruit
          - legumesNuts
          - snacks
          - sweets
          - drinks
          - condiments
          - lowTreatments
          - other
          type: string
        state:
          enum:
          - raw
          - dry
          - cooked
          - asEaten
          type: string
        fibreConvention:
          enum:
          - included
          - excluded
          - unspecified
          type: string
        portions:
          type: array
          items:
            $ref: '#/components/schemas/PortionRequest'
          maxItems: 8
        retired:
          type: boolean
      required:
      - carbsPer100g
      - category
      - fibreConvention
      - name
      - portions
      - state
    GlucoseAttachment:
      type: object
      properties:
        dayCount:
          type: integer
          description: 0 if nothing is attached.
        readings:
          type: array
          items:
            $ref: '#/components/schemas/AttachedReading'
      required:
      - dayCount
      - readings
    Health:
      type: object
      properties:
        healthy:
          type: boolean
      required:
      - healthy
    Ingredient:
      type: object
      properties:
        name:
          type: string
          maxLength: 200
        nameZh:
          type: string
          maxLength: 200
        grams:
          type: number
          format: double
      required:
      - grams
      - name
    IngredientRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        nameZh:
          type: string
          maxLength: 200
        grams:
          type: number
          format: double
      required:
      - grams
      - name
    Invitation:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        role:
          enum:
          - editor
          - viewer
          type: string
        expiresAt:
          type: string
          format: date-time
      required:
      - expiresAt
      - id
      - role
    InvitationCodeRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 40
      required:
      - code
    LabelPhotoRequest:
      type: object
      properties:
        image:
          type: string
          format: binary
          writeOnly: true
      required:
      - image
    LabelReading:
      type: object
      properties:
        carbsG:
          type: number
          format: double
          nullable: true
        basis:
          enum:
          - per100g
          - per100ml
          - perServing
          - null
          type: string
          nullable: true
        serving:
          allOf:
          - $ref: '#/components/schemas/LabelServing'
          nullable: true
        uncertainty:
          enum:
          - illegible
          - inconsistent
          - ambiguousBasis
          - unverified
          - null
          type: string
          nullable: true
      required:
      - basis
      - carbsG
      - serving
      - uncertainty
    LabelResult:
      type: object
      properties:
        reading:
          allOf:
          - $ref: '#/components/schemas/LabelReading'
          nullable: true
        cropUri:
          type: string
          nullable: true
          description: A JPEG data URI of the rows that were read.
          readOnly: true
      required:
      - cropUri
      - reading
    LabelServing:
      type: object
      properties:
        size:
          type: number
          format: double
        sizeUnit:
          enum:
          - g
          - ml
          type: string
      required:
      - size
      - sizeUnit
    LatestStaffApplication:
      type: object
      properties:
        application:
          allOf:
          - $ref: '#/components/schemas/StaffApplication'
          nullable: true
      required:
      - application
    Lecture:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        host:
          allOf:
          - $ref: '#/components/schemas/PublicUser'
          readOnly: true
        title:
          type: string
          maxLength: 120
        description:
          type: string
          maxLength: 1000
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
          readOnly: true
          description: When the host ended it, or else when it ends automatically.
        status:
          enum:
          - scheduled
          - live
          - ended
          type: string
          readOnly: true
        streamUrl:
          type: string
          format: uri
          maxLength: 1000
        replayUrl:
          oneOf:
          - type: string
            format: uri
            maxLength: 1000
          - type: string
            maxLength: 0
      required:
      - endAt
      - host
      - id
      - startAt
      - status
      - streamUrl
      - title
    LectureRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        description:
          type: string
          maxLength: 1000
        startAt:
          type: string
          format: date-time
        streamUrl:
          type: string
          format: uri
          minLength: 1
          maxLength: 1000
        replayUrl:
          oneOf:
          - type: string
            format: uri
            maxLength: 1000
          - type: string
            maxLength: 0
      required:
      - startAt
      - streamUrl
      - title
    LogEntry:
      type: object
      description: A field without a value is omitted.
      properties:
        id:
          type: string
          format: uuid
        authorId:
          type: string
          format: uuid
          readOnly: true
        type:
          enum:
          - glucose
          - insulin
          - carbs
          - exercise
          - note
          - ketones
          type: string
        time:
          type: string
          format: date-time
        utcOffsetMinutes:
          type: integer
          maximum: 840
          minimum: -720
        glucoseMmol:
          type: number
          format: double
          maximum: 33.3333
          minimum: 1.1
        readingKind:
          enum:
          - meter
          - sensor
          - ''
          type: string
        deviceLimitExceeded:
          enum:
          - low
          - high
          - ''
          type: string
        insulinUnits:
          type: number
          format: double
          maximum: 100
          minimum: 0
        insulinKind:
          enum:
          - rapid
          - basal
          - ''
          type: string
        carbsG:
          type: number
          format: double
          maximum: 500
          minimum: 0
        mealItems:
          type: array
          items:
            $ref: '#/components/schemas/MealItem'
          maxItems: 50
        exerciseMin:
          type: integer
          maximum: 1440
          minimum: 1
        ketonesMmol:
          type: number
          format: double
          maximum: 10
          minimum: 0
        mealTag:
          enum:
          - fasting
          - beforeMeal
          - afterMeal
          - bedtime
          - night
          - other
          type: string
        note:
          type: string
          maxLength: 2000
        source:
          enum:
          - manual
          - device
          - photoAI
          type: string
        deviceId:
          type: string
          format: uuid
          nullable: true
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
      required:
      - authorId
      - id
      - time
      - type
      - updatedAt
      - utcOffsetMinutes
    LogEntryRequest:
      type: object
      description: A field without a value is omitted.
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - glucose
          - insulin
          - carbs
          - exercise
          - note
          - ketones
          type: string
        time:
          type: string
          format: date-time
        utcOffsetMinutes:
          type: integer
          maximum: 840
          minimum: -720
        glucoseMmol:
          type: number
          format: double
          maximum: 33.3333
          minimum: 1.1
        readingKind:
          enum:
          - meter
          - sensor
          - ''
          type: string
        deviceLimitExceeded:
          enum:
          - low
          - high
          - ''
          type: string
        insulinUnits:
          type: number
          format: double
          maximum: 100
          minimum: 0
        insulinKind:
          enum:
          - rapid
          - basal
          - ''
          type: string
        carbsG:
          type: number
          format: double
          maximum: 500
          minimum: 0
        mealItems:
          type: array
          items:
            $ref: '#/components/schemas/MealItemRequest'
          maxItems: 50
        exerciseMin:
          type: integer
          maximum: 1440
          minimum: 1
        ketonesMmol:
          type: number
          format: double
          maximum: 10
          minimum: 0
        mealTag:
          enum:
          - fasting
          - beforeMeal
          - afterMeal
          - bedtime
          - night
          - other
          type: string
        note:
          type: string
          maxLength: 2000
        source:
          enum:
          - manual
          - device
          - photoAI
          type: string
        deviceId:
          type: string
          format: uuid
          nullable: true
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
      required:
      - id
      - time
      - type
      - updatedAt
      - utcOffsetMinutes
    MealItem:
      type: object
      description: A food as it was when the meal was logged.
      properties:
        foodId:
          type: string
          maxLength: 80
        name:
          type: string
          maxLength: 200
        grams:
          type: number
          format: double
          maximum: 5000
          minimum: 0
        carbsG:
          type: number
          format: double
          maximum: 500
          minimum: 0
      required:
      - carbsG
      - name
    MealItemRequest:
      type: object
      description: A food as it was when the meal was logged.
      properties:
        foodId:
          type: string
          minLength: 1
          maxLength: 80
        name:
          type: string
          minLength: 1
          maxLength: 200
        grams:
          type: number
          format: double
          maximum: 5000
          minimum: 0
        carbsG:
          type: number
          format: double
          maximum: 500
          minimum: 0
      required:
      - carbsG
      - name
    MealPhotoRequest:
      type: object
      properties:
        profileId:
          type: string
          format: uuid
        image:
          type: string
          format: binary
          writeOnly: true
      required:
      - image
      - profileId
    MemberBlock:
      type: object
      properties:
        member:
          $ref: '#/components/schemas/CommunityMember'
      required:
      - member
    Membership:
      type: object
      properties:
        customer:
          $ref: '#/components/schemas/Customer'
        type:
          enum:
          - lifetime
          type: string
        status:
          enum:
          - requested
          - active
          type: string
        since:
          type: string
          format: date
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - customer
    Message:
      type: object
      properties:
        id:
          type: integer
          readOnly: true
          description: Counts from 1 without gaps.
        clientId:
          type: string
          format: uuid
        sender:
          allOf:
          - $ref: '#/components/schemas/PublicUser'
          readOnly: true
          nullable: true
        text:
          type: string
          maxLength: 2000
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - clientId
      - createdAt
      - id
      - sender
      - text
    MessagePage:
      type: object
      properties:
        messages:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        hasMore:
          type: boolean
      required:
      - hasMore
      - messages
    MessageRequest:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - clientId
      - text
    ModerationPost:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client, so that a retry is harmless.
        author:
          allOf:
          - $ref: '#/components/schemas/CommunityMember'
          readOnly: true
        authorTag:
          enum:
          - newlyDiagnosed
          - experienced
          - none
          - null
          type: string
          readOnly: true
          nullable: true
        text:
          type: string
          default: ''
          maxLength: 2000
        topic:
          enum:
          - justDiagnosed
          - food
          - school
          - exercise
          - devices
          - feelings
          - everyday
          type: string
        images:
          type: array
          items:
            $ref: '#/components/schemas/PostImage'
          readOnly: true
        status:
          enum:
          - visible
          - reported
          - hidden
          type: string
          readOnly: true
        contactKind:
          enum:
          - phoneNumber
          - link
          - ''
          type: string
          readOnly: true
        likeCount:
          type: integer
          readOnly: true
        commentCount:
          type: integer
          readOnly: true
        isLiked:
          type: boolean
          readOnly: true
          description: By the requesting user.
        isReported:
          type: boolean
          readOnly: true
          description: By the requesting user.
        createdAt:
          type: string
          format: date-time
          readOnly: true
        reportCounts:
          type: array
          items:
            $ref: '#/components/schemas/ReportCount'
          readOnly: true
      required:
      - author
      - authorTag
      - commentCount
      - contactKind
      - createdAt
      - id
      - images
      - isLiked
      - isReported
      - likeCount
      - reportCounts
      - status
      - topic
    NewCarePlanRequest:
      type: object
      properties:
        intervalMonths:
          type: integer
          maximum: 3
          minimum: 1
        notes:
          type: string
          maxLength: 2000
        id:
          type: string
          format: uuid
          description: Generated by the client.
      required:
      - id
      - intervalMonths
    NewConsultationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client.
        profileId:
          type: string
          format: uuid
        subject:
          type: string
          minLength: 1
          maxLength: 80
        text:
          type: string
          minLength: 1
          maxLength: 2000
        attachedDayCount:
          type: integer
          maximum: 14
          minimum: 0
          description: 0 attaches no readings.
      required:
      - attachedDayCount
      - id
      - profileId
      - subject
      - text
    NewOrderLineRequest:
      type: object
      properties:
        productId:
          type: string
          format: uuid
        qty:
          type: integer
          maximum: 10
          minimum: 1
        unitPrice:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,2})?$
          description: The price that the user saw.
      required:
      - productId
      - qty
      - unitPrice
    NewOrderRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        lines:
          type: array
          items:
            $ref: '#/components/schemas/NewOrderLineRequest'
          maxItems: 10
          minItems: 1
        addressId:
          type: string
          format: uuid
          description: Required if a product ships.
      required:
      - id
      - lines
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          enum:
          - consultationAssigned
          - consultationMessage
          - consultationClosed
          - consultationEscalated
          - carePlanStarted
          - carePlanEnded
          - followUpScheduled
          - followUpMissed
          - staffVerified
          - staffRejected
          - staffRevoked
          - postCommented
          - postRestored
          - postRemoved
          - orderConfirmed
          - orderPaid
          - orderShipped
          - orderCompleted
          - orderCancelled
          - membershipActivated
          type: string
        routeName:
          type: string
          description: The app route that it opens.
          maxLength: 40
        routeParams:
          type: object
          additionalProperties:
            type: string
        eventCount:
          type: integer
          maximum: 2147483647
          minimum: 0
          description: How often the event occurred while the notification was unread.
        isRead:
          type: boolean
        occurredAt:
          type: string
          format: date-time
          description: Of the latest event.
      required:
      - id
      - kind
      - routeName
      - routeParams
    Order:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client.
        number:
          type: string
          description: The reference that the customer quotes when paying.
          readOnly: true
        customer:
          allOf:
          - $ref: '#/components/schemas/Customer'
          nullable: true
        status:
          enum:
          - requested
          - confirmed
          - paid
          - shipped
          - completed
          - cancelled
          type: string
        nextStatuses:
          type: array
          items:
            enum:
            - requested
            - confirmed
            - paid
            - shipped
            - completed
            - cancelled
            type: string
          readOnly: true
          description: What this user may set.
        lines:
          type: array
          items:
            $ref: '#/components/schemas/OrderLine'
        total:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        memberSaving:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        requiresShipping:
          type: boolean
        address:
          allOf:
          - $ref: '#/components/schemas/OrderAddress'
          nullable: true
        trackingNumber:
          type: string
          maxLength: 60
        cancellationReason:
          enum:
          - customer
          - admin
          - unpaid
          - accountDeleted
          - ''
          type: string
        paymentDueAt:
          type: string
          format: date-time
          nullable: true
          readOnly: true
        createdAt:
          type: string
          format: date-time
        confirmedAt:
          type: string
          format: date-time
          nullable: true
        paidAt:
          type: string
          format: date-time
          nullable: true
        shippedAt:
          type: string
          format: date-time
          nullable: true
        completedAt:
          type: string
          format: date-time
          nullable: true
        cancelledAt:
          type: string
          format: date-time
          nullable: true
      required:
      - address
      - customer
      - lines
      - memberSaving
      - nextStatuses
      - number
      - paymentDueAt
      - requiresShipping
      - total
    OrderAddress:
      type: object
      properties:
        recipientName:
          type: string
          maxLength: 40
        phone:
          type: string
          maxLength: 40
        region:
          type: string
          maxLength: 100
        street:
          type: string
          maxLength: 200
      required:
      - phone
      - recipientName
      - region
      - street
    OrderLine:
      type: object
      properties:
        productId:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 80
        category:
          enum:
          - cgm
          - meter
          - lancetInjection
          - pump
          - video
          - service
          - insurance
          - geneTest
          - book
          type: string
        imagePath:
          type: string
          nullable: true
          readOnly: true
        qty:
          type: integer
          maximum: 32767
          minimum: 0
        unitPrice:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,2})?$
        videoUrl:
          type: string
          nullable: true
          readOnly: true
          description: For the customer, after payment.
      required:
      - category
      - imagePath
      - name
      - productId
      - qty
      - unitPrice
      - videoUrl
    OrderStatusRequest:
      type: object
      properties:
        status:
          enum:
          - requested
          - confirmed
          - paid
          - shipped
          - completed
          - cancelled
          type: string
        trackingNumber:
          type: string
          maxLength: 60
      required:
      - status
    OwnMembership:
      type: object
      properties:
        membership:
          allOf:
          - $ref: '#/components/schemas/Membership'
          nullable: true
      required:
      - membership
    PaginatedArticleSummaryList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ArticleSummary'
        nextCursor:
          type: string
          nullable: true
    PaginatedCommentList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Comment'
        nextCursor:
          type: string
          nullable: true
    PaginatedConsultationList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Consultation'
        nextCursor:
          type: string
          nullable: true
    PaginatedLectureList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Lecture'
        nextCursor:
          type: string
          nullable: true
    PaginatedMemberBlockList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/MemberBlock'
        nextCursor:
          type: string
          nullable: true
    PaginatedMembershipList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Membership'
        nextCursor:
          type: string
          nullable: true
    PaginatedModerationPostList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ModerationPost'
        nextCursor:
          type: string
          nullable: true
    PaginatedNotificationList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        nextCursor:
          type: string
          nullable: true
    PaginatedOrderList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Order'
        nextCursor:
          type: string
          nullable: true
    PaginatedPatientSummaryList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PatientSummary'
        nextCursor:
          type: string
          nullable: true
    PaginatedPendingStaffApplicationList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PendingStaffApplication'
        nextCursor:
          type: string
          nullable: true
    PaginatedPostList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Post'
        nextCursor:
          type: string
          nullable: true
    PaginatedProductList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Product'
        nextCursor:
          type: string
          nullable: true
    PaginatedQueuedConsultationList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/QueuedConsultation'
        nextCursor:
          type: string
          nullable: true
    PaginatedStaffAccountList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/StaffAccount'
        nextCursor:
          type: string
          nullable: true
    PatchedDeviceChangeRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 40
        lastSyncAt:
          type: string
          format: date-time
    PatchedProfileRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client.
        name:
          type: string
          minLength: 1
          maxLength: 40
        birthDate:
          type: string
          format: date
        diagnosisDate:
          type: string
          format: date
        sex:
          enum:
          - female
          - male
          - other
          type: string
        unit:
          enum:
          - mmolL
          - mgdL
          type: string
        targetLow:
          type: number
          format: double
          maximum: 8
          minimum: 3.2778
        targetHigh:
          type: number
          format: double
          maximum: 15
          minimum: 6
        isGuardian:
          type: boolean
        communityTag:
          enum:
          - newlyDiagnosed
          - experienced
          - none
          type: string
        shareLogWithCareTeam:
          type: boolean
        keepMealPhotos:
          type: boolean
        insulinConfirmationUnits:
          type: number
          format: double
          maximum: 100
          minimum: 0.5
    PatchedUserRequest:
      type: object
      properties:
        displayName:
          type: string
          maxLength: 40
        language:
          enum:
          - en
          - zh-CN
          type: string
    Patient:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        birthDate:
          type: string
          format: date
        isLogShared:
          type: boolean
        lastReadingAt:
          type: string
          format: date-time
          nullable: true
          description: Null unless the log is shared.
        planPhase:
          enum:
          - intensive
          - followUp
          - ended
          - null
          type: string
          nullable: true
        nextFollowUp:
          type: string
          format: date
          nullable: true
        missedFollowUp:
          type: string
          format: date
          nullable: true
          description: The due date of a missed follow-up, until a later one is done.
        diagnosisDate:
          type: string
          format: date
        unit:
          enum:
          - mmolL
          - mgdL
          type: string
        targetLow:
          type: number
          format: double
        targetHigh:
          type: number
          format: double
        carePlan:
          allOf:
          - $ref: '#/components/schemas/CarePlan'
          nullable: true
          readOnly: true
          description: The caller's own active plan.
        hasColleaguePlan:
          type: boolean
          readOnly: true
        clinicToday:
          type: string
          format: date
          readOnly: true
          description: The date that plans count from.
      required:
      - birthDate
      - carePlan
      - clinicToday
      - diagnosisDate
      - hasColleaguePlan
      - id
      - isLogShared
      - lastReadingAt
      - missedFollowUp
      - name
      - nextFollowUp
      - planPhase
      - targetHigh
      - targetLow
      - unit
    PatientSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        birthDate:
          type: string
          format: date
        isLogShared:
          type: boolean
        lastReadingAt:
          type: string
          format: date-time
          nullable: true
          description: Null unless the log is shared.
        planPhase:
          enum:
          - intensive
          - followUp
          - ended
          - null
          type: string
          nullable: true
        nextFollowUp:
          type: string
          format: date
          nullable: true
        missedFollowUp:
          type: string
          format: date
          nullable: true
          description: The due date of a missed follow-up, until a later one is done.
      required:
      - birthDate
      - id
      - isLogShared
      - lastReadingAt
      - missedFollowUp
      - name
      - nextFollowUp
      - planPhase
    PendingStaffApplication:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        staffKind:
          enum:
          - doctor
          - nurse
          - educator
          - dietitian
          - counsellor
          type: string
        fullName:
          type: string
          maxLength: 40
        workplace:
          type: string
          maxLength: 100
        licenceNumber:
          type: string
          maxLength: 40
        status:
          enum:
          - pending
          - approved
          - rejected
          - revoked
          type: string
          readOnly: true
          default: pending
        reason:
          type: string
          readOnly: true
          description: Why it was rejected or revoked.
        decidedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        user:
          $ref: '#/components/schemas/StaffAccount'
      required:
      - createdAt
      - decidedAt
      - fullName
      - id
      - licenceNumber
      - reason
      - staffKind
      - status
      - user
      - workplace
    Phone:
      type: object
      properties:
        phone:
          type: string
          maxLength: 40
      required:
      - phone
    PhotoCarbs:
      type: object
      properties:
        id:
          type: string
          format: uuid
          nullable: true
          description: Null if the photo shows no food.
        items:
          type: array
          items:
            $ref: '#/components/schemas/EstimatedItem'
        carbsRange:
          allOf:
          - $ref: '#/components/schemas/CarbsRange'
          nullable: true
          description: The likely total.
        repeatMeal:
          allOf:
          - $ref: '#/components/schemas/PhotoEstimate'
          nullable: true
          description: The profile's confirmed meal that this photo closely matches.
      required:
      - carbsRange
      - id
      - items
      - repeatMeal
    PhotoEstimate:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        profileId:
          type: string
          format: uuid
          readOnly: true
        imagePath:
          type: string
          nullable: true
          readOnly: true
          description: Null if the photo is not kept.
        items:
          type: array
          items:
            $ref: '#/components/schemas/MealItem'
        confirmed:
          type: boolean
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - id
      - imagePath
      - items
      - profileId
    Portion:
      type: object
      properties:
        name:
          type: string
          maxLength: 200
        nameZh:
          type: string
          maxLength: 200
        grams:
          type: number
          format: double
          maximum: 10000
          minimum: 0.1
        isApproximate:
          type: boolean
      required:
      - grams
      - isApproximate
      - name
    PortionRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        nameZh:
          type: string
          maxLength: 200
        grams:
          type: number
          format: double
          maximum: 10000
          minimum: 0.1
        isApproximate:
          type: boolean
      required:
      - grams
      - isApproximate
      - name
    Post:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client, so that a retry is harmless.
        author:
          allOf:
          - $ref: '#/components/schemas/CommunityMember'
          readOnly: true
        authorTag:
          enum:
          - newlyDiagnosed
          - experienced
          - none
          - null
          type: string
          readOnly: true
          nullable: true
        text:
          type: string
          default: ''
          maxLength: 2000
        topic:
          enum:
          - justDiagnosed
          - food
          - school
          - exercise
          - devices
          - feelings
          - everyday
          type: string
        images:
          type: array
          items:
            $ref: '#/components/schemas/PostImage'
          readOnly: true
        status:
          enum:
          - visible
          - reported
          - hidden
          type: string
          readOnly: true
        contactKind:
          enum:
          - phoneNumber
          - link
          - ''
          type: string
          readOnly: true
        likeCount:
          type: integer
          readOnly: true
        commentCount:
          type: integer
          readOnly: true
        isLiked:
          type: boolean
          readOnly: true
          description: By the requesting user.
        isReported:
          type: boolean
          readOnly: true
          description: By the requesting user.
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - author
      - authorTag
      - commentCount
      - contactKind
      - createdAt
      - id
      - images
      - isLiked
      - isReported
      - likeCount
      - status
      - topic
    PostImage:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        width:
          type: integer
          readOnly: true
        height:
          type: integer
          readOnly: true
      required:
      - height
      - id
      - width
    PostImageRequest:
      type: object
      properties:
        image:
          type: string
          format: binary
          writeOnly: true
      required:
      - image
    PostLikeRequest:
      type: object
      properties:
        isLiked:
          type: boolean
      required:
      - isLiked
    PostReportRequest:
      type: object
      properties:
        reason:
          enum:
          - harmfulAdvice
          - spam
          - harassment
          - privacy
          - other
          type: string
      required:
      - reason
    PostRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client, so that a retry is harmless.
        text:
          type: string
          default: ''
          maxLength: 2000
        topic:
          enum:
          - justDiagnosed
          - food
          - school
          - exercise
          - devices
          - feelings
          - everyday
          type: string
        imageIds:
          type: array
          items:
            type: string
            format: uuid
          writeOnly: true
          maxItems: 9
      required:
      - id
      - topic
    Product:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        category:
          enum:
          - cgm
          - meter
          - lancetInjection
          - pump
          - video
          - service
          - insurance
          - geneTest
          - book
          type: string
        name:
          type: string
          maxLength: 80
        brand:
          type: string
          maxLength: 40
        description:
          type: string
          maxLength: 2000
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,2})?$
          description: CNY
        memberPrice:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,2})?$
          description: CNY
        stock:
          type: integer
          maximum: 2147483647
          minimum: 0
          description: Units that no order has reserved.
        active:
          type: boolean
        imagePath:
          type: string
          nullable: true
          readOnly: true
        maxQuantity:
          type: integer
          description: The most units that one account may hold in its unpaid orders
            together.
          readOnly: true
        requiresShipping:
          type: boolean
          readOnly: true
      required:
      - brand
      - category
      - description
      - id
      - imagePath
      - maxQuantity
      - memberPrice
      - name
      - price
      - requiresShipping
    ProductImageRequest:
      type: object
      properties:
        image:
          type: string
          format: binary
          writeOnly: true
      required:
      - image
    Profile:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client.
        ownerUserId:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 40
        birthDate:
          type: string
          format: date
        diagnosisDate:
          type: string
          format: date
        sex:
          enum:
          - female
          - male
          - other
          type: string
        unit:
          enum:
          - mmolL
          - mgdL
          type: string
        targetLow:
          type: number
          format: double
          maximum: 8
          minimum: 3.2778
        targetHigh:
          type: number
          format: double
          maximum: 15
          minimum: 6
        isGuardian:
          type: boolean
        communityTag:
          enum:
          - newlyDiagnosed
          - experienced
          - none
          type: string
        shareLogWithCareTeam:
          type: boolean
        keepMealPhotos:
          type: boolean
        insulinConfirmationUnits:
          type: number
          format: double
          maximum: 100
          minimum: 0.5
        accessRole:
          enum:
          - owner
          - editor
          - viewer
          type: string
          readOnly: true
        authors:
          type: array
          items:
            $ref: '#/components/schemas/EntryAuthor'
          readOnly: true
          description: Present and past members.
      required:
      - accessRole
      - authors
      - birthDate
      - diagnosisDate
      - id
      - name
      - ownerUserId
      - sex
      - targetHigh
      - targetLow
    ProfileRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the client.
        name:
          type: string
          minLength: 1
          maxLength: 40
        birthDate:
          type: string
          format: date
        diagnosisDate:
          type: string
          format: date
        sex:
          enum:
          - female
          - male
          - other
          type: string
        unit:
          enum:
          - mmolL
          - mgdL
          type: string
        targetLow:
          type: number
          format: double
          maximum: 8
          minimum: 3.2778
        targetHigh:
          type: number
          format: double
          maximum: 15
          minimum: 6
        isGuardian:
          type: boolean
        communityTag:
          enum:
          - newlyDiagnosed
          - experienced
          - none
          type: string
        shareLogWithCareTeam:
          type: boolean
        keepMealPhotos:
          type: boolean
        insulinConfirmationUnits:
          type: number
          format: double
          maximum: 100
          minimum: 0.5
      required:
      - birthDate
      - diagnosisDate
      - id
      - name
      - sex
      - targetHigh
      - targetLow
    PublicUser:
      type: object
      description: What any member may know of a user. `staffKind` is null unless
        the user is verified staff.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        displayName:
          type: string
          readOnly: true
        staffKind:
          enum:
          - doctor
          - nurse
          - educator
          - dietitian
          - counsellor
          - null
          type: string
          nullable: true
          readOnly: true
      required:
      - displayName
      - id
      - staffKind
    QueuedConsultation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        subject:
          type: string
          maxLength: 80
        openedAt:
          type: string
          format: date-time
        escalatedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - subject
    QuoteLine:
      type: object
      properties:
        product:
          $ref: '#/components/schemas/Product'
        orderedQty:
          type: integer
          description: Units that count against `maxQuantity`.
      required:
      - orderedQty
      - product
    ReadOnlyEntry:
      type: object
      description: A field without a value is omitted.
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - glucose
          - insulin
          - carbs
          - exercise
          - note
          - ketones
          type: string
        time:
          type: string
          format: date-time
        utcOffsetMinutes:
          type: integer
          maximum: 840
          minimum: -720
        glucoseMmol:
          type: number
          format: double
          maximum: 33.3333
          minimum: 1.1
        readingKind:
          enum:
          - meter
          - sensor
          - ''
          type: string
        deviceLimitExceeded:
          enum:
          - low
          - high
          - ''
          type: string
        insulinUnits:
          type: number
          format: double
          maximum: 100
          minimum: 0
        insulinKind:
          enum:
          - rapid
          - basal
          - ''
          type: string
        carbsG:
          type: number
          format: double
          maximum: 500
          minimum: 0
        mealItems:
          type: array
          items:
            $ref: '#/components/schemas/MealItem'
          maxItems: 50
        exerciseMin:
          type: integer
          maximum: 1440
          minimum: 1
        ketonesMmol:
          type: number
          format: double
          maximum: 10
          minimum: 0
        mealTag:
          enum:
          - fasting
          - beforeMeal
          - afterMeal
          - bedtime
          - night
          - other
          type: string
        note:
          type: string
          maxLength: 2000
        source:
          enum:
          - manual
          - device
          - photoAI
          type: string
      required:
      - id
      - time
      - type
      - utcOffsetMinutes
    ReadPositionRequest:
      type: object
      properties:
        messageId:
          type: integer
          maximum: 2147483647
          minimum: 0
      required:
      - messageId
    RefreshTokenRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - refresh
    ReportCount:
      type: object
      properties:
        reason:
          enum:
          - harmfulAdvice
          - spam
          - harassment
          - privacy
          - other
          type: string
        count:
          type: integer
      required:
      - count
      - reason
    Session:
      type: object
      properties:
        tokens:
          $ref: '#/components/schemas/TokenPair'
        user:
          $ref: '#/components/schemas/User'
      required:
      - tokens
      - user
    Sharing:
      type: object
      properties:
        caregivers:
          type: array
          items:
            $ref: '#/components/schemas/Caregiver'
        invitations:
          type: array
          items:
            $ref: '#/components/schemas/Invitation'
          description: Empty for everyone but the owner.
        careTeam:
          type: array
          items:
            $ref: '#/components/schemas/PublicUser'
          description: While the log is not shared, empty for everyone but the owner.
      required:
      - careTeam
      - caregivers
      - invitations
    SignInCodeRequest:
      type: object
      properties:
        phone:
          type: string
          minLength: 1
          maxLength: 40
        language:
          enum:
          - en
          - zh-CN
          type: string
          default: en
      required:
      - phone
    SignInRequest:
      type: object
      properties:
        phone:
          type: string
          minLength: 1
          maxLength: 40
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
      - phone
    StaffAccount:
      type: object
      description: An applicant or staff member as an admin sees them.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        phone:
          type: string
          description: E.164
          maxLength: 16
        displayName:
          type: string
          maxLength: 40
        staffKind:
          enum:
          - doctor
          - nurse
          - educator
          - dietitian
          - counsellor
          - ''
          type: string
        decidedApplication:
          allOf:
          - $ref: '#/components/schemas/StaffApplication'
          nullable: true
          readOnly: true
          description: The latest one.
      required:
      - decidedApplication
      - id
      - phone
    StaffApplication:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        staffKind:
          enum:
          - doctor
          - nurse
          - educator
          - dietitian
          - counsellor
          type: string
        fullName:
          type: string
          maxLength: 40
        workplace:
          type: string
          maxLength: 100
        licenceNumber:
          type: string
          maxLength: 40
        status:
          enum:
          - pending
          - approved
          - rejected
          - revoked
          type: string
          readOnly: true
        reason:
          type: string
          readOnly: true
          description: Why it was rejected or revoked.
        decidedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - decidedAt
      - fullName
      - id
      - licenceNumber
      - reason
      - staffKind
      - status
      - workplace
    StaffApplicationRequest:
      type: object
      properties:
        staffKind:
          enum:
          - doctor
          - nurse
          - educator
          - dietitian
          - counsellor
          type: string
        fullName:
          type: string
          minLength: 1
          maxLength: 40
        workplace:
          type: string
          minLength: 1
          maxLength: 100
        licenceNumber:
          type: string
          minLength: 1
          maxLength: 40
      required:
      - fullName
      - licenceNumber
      - staffKind
      - workplace
    StaffDecisionRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          description: Shown to the applicant.
          maxLength: 300
      required:
      - reason
    StockEdit:
      type: object
      properties:
        expected:
          type: integer
          description: The stock that the admin saw; 0 if new.
        new:
          type: integer
          maximum: 100000
          minimum: 0
      required:
      - expected
      - new
    StockEditRequest:
      type: object
      properties:
        expected:
          type: integer
          description: The stock that the admin saw; 0 if new.
        new:
          type: integer
          maximum: 100000
          minimum: 0
      required:
      - expected
      - new
    SyncRequest:
      type: object
      properties:
        profileId:
          type: string
          format: uuid
        cursor:
          type: integer
          maximum: 9007199254740992
          minimum: 0
          format: int64
        entries:
          type: array
          items:
            $ref: '#/components/schemas/LogEntryRequest'
          maxItems: 1000
      required:
      - cursor
      - entries
      - profileId
    SyncResponse:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/EntryResult'
          description: One per request entry, in order.
        changes:
          type: array
          items:
            $ref: '#/components/schemas/LogEntry'
        cursor:
          type: integer
        hasMore:
          type: boolean
        serverTime:
          type: string
          format: date-time
      required:
      - changes
      - cursor
      - hasMore
      - results
      - serverTime
    TokenPair:
      type: object
      properties:
        refresh:
          type: string
          maxLength: 1000
        access:
          type: string
      required:
      - access
      - refresh
    UnreadNotifications:
      type: object
      properties:
        unreadCount:
          type: integer
        latest:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
      required:
      - latest
      - unreadCount
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        phone:
          type: string
          readOnly: true
          description: E.164
        displayName:
          type: string
          maxLength: 40
        language:
          enum:
          - en
          - zh-CN
          type: string
        role:
          enum:
          - patient
          - staff
          - admin
          type: string
          readOnly: true
        staffKind:
          enum:
          - doctor
          - nurse
          - educator
          - dietitian
          - counsellor
          - ''
          type: string
          readOnly: true
        verified:
          type: boolean
          readOnly: true
      required:
      - id
      - phone
      - role
      - staffKind
      - verified
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
