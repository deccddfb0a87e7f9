package account

import (
	"context"

	"dogear/server/internal/api"
	"dogear/server/internal/auth"
)

// AccountHandler implements the operations tagged account.
type AccountHandler struct {
	service *Service
}

// NewHandler returns a handler on service.
func NewHandler(service *Service) *AccountHandler {
	return &AccountHandler{service: service}
}

// RequestEmailCode implements POST /auth/email/request.
func (h *AccountHandler) RequestEmailCode(ctx context.Context, request api.RequestEmailCodeRequestObject) (api.RequestEmailCodeResponseObject, error) {
	if err := h.service.SendEmailCode(ctx, request.Body.Email, auth.GetClientAddress(ctx)); err != nil {
		return nil, err
	}
	return api.RequestEmailCode204Response{}, nil
}

// VerifyEmailCode implements POST /auth/email/verify.
func (h *AccountHandler) VerifyEmailCode(ctx context.Context, request api.VerifyEmailCodeRequestObject) (api.VerifyEmailCodeResponseObject, error) {
	session, err := h.service.SignInWithEmailCode(ctx, request.Body.Email, request.Body.Code, request.Body.AgeConfirmed)
	if err != nil {
		return nil, err
	}
	return api.VerifyEmailCode200JSONResponse{SessionJSONResponse: api.SessionJSONResponse(session)}, nil
}

// SignInWithGoogle implements POST /auth/google.
func (h *AccountHandler) SignInWithGoogle(ctx context.Context, request api.SignInWithGoogleRequestObject) (api.SignInWithGoogleResponseObject, error) {
	session, err := h.service.SignInWithGoogle(ctx, request.Body.IDToken, request.Body.AgeConfirmed)
	if err != nil {
		return nil, err
	}
	return api.SignInWithGoogle200JSONResponse{SessionJSONResponse: api.SessionJSONResponse(session)}, nil
}

// SignOut implements DELETE /auth/session.
func (h *AccountHandler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	if err := h.service.RevokeSession(ctx, auth.GetPrincipal(ctx)); err != nil {
		return nil, err
	}
	return api.SignOut204Response{}, nil
}

// DeleteAccount implements DELETE /account.
func (h *AccountHandler) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	if err := h.service.DeleteAccount(ctx, auth.GetUserID(ctx)); err != nil {
		return nil, err
	}
	return api.DeleteAccount204Response{}, nil
}

// DeleteAccountData implements DELETE /account/data.
func (h *AccountHandler) DeleteAccountData(ctx context.Context, _ api.DeleteAccountDataRequestObject) (api.DeleteAccountDataResponseObject, error) {
	if err := h.service.DeleteAllData(ctx, auth.GetUserID(ctx)); err != nil {
		return nil, err
	}
	return api.DeleteAccountData204Response{}, nil
}
