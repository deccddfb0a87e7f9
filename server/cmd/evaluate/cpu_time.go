package main

import (
	"syscall"
	"time"
)

// measureCPUTime returns the user and system time that all threads of the process spent during work.
func measureCPUTime(work func()) time.Duration {
	before := getProcessCPUTime()
	work()
	return getProcessCPUTime() - before
}

func getProcessCPUTime() time.Duration {
	var usage syscall.Rusage
	// Getrusage fails only for an invalid first argument.
	_ = syscall.Getrusage(syscall.RUSAGE_SELF, &usage)
	return time.Duration(usage.Utime.Nano() + usage.Stime.Nano())
}
