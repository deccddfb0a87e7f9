package standin

import (
	"context"
	"fmt"
	"io"
	"net"
	netmail "net/mail"
	"regexp"
	"slices"
	"strings"
	"sync"

	"github.com/emersion/go-smtp"

	"dogear/server/internal/config"
)

var signInCodePattern = regexp.MustCompile(`\b\d{6}\b`)

// Message is an email that the Mail stand-in received.
type Message struct {
	Recipient  string
	Subject    string
	Body       string
	SignInCode string
}

// Mail is an SMTP server that keeps its messages in memory.
type Mail struct {
	Settings  config.Mail
	listener  net.Listener
	onMessage func(Message)

	mutex    sync.Mutex
	messages []Message
}

// StartMail starts an SMTP server that calls onMessage for each message.
func StartMail(ctx context.Context, onMessage func(Message)) (*Mail, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", anyLoopbackPort)
	if err != nil {
		return nil, fmt.Errorf("start SMTP stand-in: %w", err)
	}
	address := listener.Addr().(*net.TCPAddr)
	mail := &Mail{
		Settings:  config.Mail{Host: address.IP.String(), Port: address.Port, Security: "none", From: "Dogear <sign-in@dogear.test>"},
		listener:  listener,
		onMessage: onMessage,
	}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &mailSession{mail: mail}, nil
	}))
	server.EnableSMTPUTF8 = true
	// Serve returns when Close closes the listener.
	go func() { _ = server.Serve(listener) }()
	return mail, nil
}

// FindLastMessage returns the newest message to recipient, or to anyone if recipient is empty.
func (m *Mail) FindLastMessage(recipient string) (Message, bool) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	for _, message := range slices.Backward(m.messages) {
		if recipient == "" || strings.EqualFold(message.Recipient, recipient) {
			return message, true
		}
	}
	return Message{}, false
}

// Close stops accepting connections.
func (m *Mail) Close() {
	_ = m.listener.Close()
}

func (m *Mail) storeMessage(message Message) {
	m.mutex.Lock()
	m.messages = append(m.messages, message)
	m.mutex.Unlock()
	m.onMessage(message)
}

type mailSession struct {
	mail      *Mail
	recipient string
}

func (s *mailSession) Reset()                               {}
func (s *mailSession) Logout() error                        { return nil }
func (s *mailSession) Mail(string, *smtp.MailOptions) error { return nil }

func (s *mailSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *mailSession) Data(reader io.Reader) error {
	parsed, err := netmail.ReadMessage(reader)
	if err != nil {
		return fmt.Errorf("parse message: %w", err)
	}
	body, err := io.ReadAll(parsed.Body)
	if err != nil {
		return fmt.Errorf("read message body: %w", err)
	}
	s.mail.storeMessage(Message{
		Recipient:  s.recipient,
		Subject:    parsed.Header.Get("Subject"),
		Body:       string(body),
		SignInCode: signInCodePattern.FindString(string(body)),
	})
	return nil
}
